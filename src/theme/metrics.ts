export const gap = {
  hair: 4,
  tight: 8,
  list: 10,
  usual: 16,
  wide: 24,
  roomy: 32,
} as const;
export const cornerRadius = {
  tag: 8,
  control: 12,
  panel: 16,
  sheet: 20,
} as const;
export const heights = { target: 44, button: 52 } as const;
export const FADE_MS = 240;
