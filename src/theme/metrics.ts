export const space = {
  xs: 4,
  sm: 8,
  list: 10,
  md: 16,
  lg: 24,
  xl: 32,
} as const;
export const radii = {
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
} as const;
export const heights = { touchTarget: 44, button: 52 } as const;
export const FADE_MS = 240;
