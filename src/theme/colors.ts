export const appColors = {
  background: '#F8F9FA',
  surface: '#FFFFFF',
  primary: '#1344FF',
  text: '#1A1A1A',
  textSecondary: '#666666',
  border: '#E5E7EB',
  error: '#B91C1C',
  highlight: '#FEF08A',
  overlay: 'rgba(26, 26, 26, 0.45)',
} as const;

export const statusColors = {
  neutral: { background: '#F3F4F6', foreground: '#4B5563' },
  info: { background: '#EFF6FF', foreground: appColors.primary },
  success: { background: '#F0FDF4', foreground: '#15803D' },
  warning: { background: '#FFFBEB', foreground: '#B45309' },
  error: { background: '#FEF2F2', foreground: appColors.error },
} as const;

export type StatusVariant = keyof typeof statusColors;

export const phaseStyles = {
  relax: {
    background: '#15803D',
    foreground: appColors.surface,
    label: 'Relax',
    icon: 'mug',
  },
  getReady: {
    background: '#FACC15',
    foreground: appColors.text,
    label: 'Get ready',
    icon: 'bell',
  },
  leave: {
    background: '#DC2626',
    foreground: appColors.surface,
    label: 'Leave',
    icon: 'runner',
  },
  onMyWay: {
    background: appColors.primary,
    foreground: appColors.surface,
    label: 'On my way',
    icon: 'car',
  },
} as const;
