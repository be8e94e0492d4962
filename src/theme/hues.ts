export const hue = {
  page: '#F8F9FA',
  paper: '#FFFFFF',
  action: '#1344FF',
  ink: '#1A1A1A',
  softInk: '#666666',
  line: '#E5E7EB',
  alarm: '#B91C1C',
  marker: '#FEF08A',
  scrim: 'rgba(26, 26, 26, 0.45)',
} as const;

export const tints = {
  plain: { fill: '#F3F4F6', ink: '#4B5563' },
  info: { fill: '#EFF6FF', ink: hue.action },
  good: { fill: '#F0FDF4', ink: '#15803D' },
  caution: { fill: '#FFFBEB', ink: '#B45309' },
  alarm: { fill: '#FEF2F2', ink: hue.alarm },
} as const;

export type TintName = keyof typeof tints;

export const phaseLooks = {
  relax: { fill: '#15803D', ink: hue.paper, word: 'Relax', glyph: 'mug' },
  getReady: { fill: '#FACC15', ink: hue.ink, word: 'Get ready', glyph: 'bell' },
  leave: { fill: '#DC2626', ink: hue.paper, word: 'Leave', glyph: 'runner' },
  onMyWay: {
    fill: hue.action,
    ink: hue.paper,
    word: 'On my way',
    glyph: 'car',
  },
} as const;
