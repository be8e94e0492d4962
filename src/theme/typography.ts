const REGULAR = 'PretendardStd-Regular';
const SEMIBOLD = 'PretendardStd-SemiBold';
const BOLD = 'PretendardStd-Bold';

interface FontSpec {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** The most that Dynamic Type may enlarge text which cannot wrap. */
  maxScale?: number;
}

const specs = {
  countdown: { fontFamily: BOLD, fontSize: 48, lineHeight: 54, maxScale: 1.35 },
  countdownUnit: {
    fontFamily: BOLD,
    fontSize: 22,
    lineHeight: 54,
    maxScale: 1.35,
  },
  countdownNote: {
    fontFamily: SEMIBOLD,
    fontSize: 14,
    lineHeight: 20,
    maxScale: 1.7,
  },
  wordmark: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, maxScale: 1.5 },
  headerTitle: {
    fontFamily: BOLD,
    fontSize: 18,
    lineHeight: 24,
    maxScale: 1.75,
  },
  display: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, maxScale: 1.5 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, maxScale: 2.2 },
  heading: { fontFamily: BOLD, fontSize: 18, lineHeight: 24 },
  bodyLargeBold: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
};

export type TextVariant = keyof typeof specs;
export const textVariants: Record<TextVariant, FontSpec> = specs;

export function scaledTextStyle(variant: TextVariant, scale: number) {
  const {
    fontFamily,
    fontSize,
    lineHeight,
    maxScale = Infinity,
  } = textVariants[variant];
  const factor = Math.min(scale, maxScale);
  return {
    fontFamily: fontFamily,
    fontSize: fontSize * factor,
    lineHeight: lineHeight * factor,
  };
}
