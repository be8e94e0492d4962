const REGULAR = 'PretendardStd-Regular';
const SEMIBOLD = 'PretendardStd-SemiBold';
const BOLD = 'PretendardStd-Bold';

interface TypeSpec {
  face: string;
  size: number;
  leading: number;
  /** The most that Dynamic Type may enlarge text which cannot wrap. */
  ceiling?: number;
}

const specs = {
  countdown: { face: BOLD, size: 48, leading: 54, ceiling: 1.35 },
  countdownUnit: { face: BOLD, size: 22, leading: 54, ceiling: 1.35 },
  countdownNote: { face: SEMIBOLD, size: 14, leading: 20, ceiling: 1.7 },
  wordmark: { face: BOLD, size: 22, leading: 28, ceiling: 1.5 },
  barTitle: { face: BOLD, size: 18, leading: 24, ceiling: 1.75 },
  banner: { face: BOLD, size: 28, leading: 34, ceiling: 1.5 },
  title: { face: BOLD, size: 22, leading: 28, ceiling: 2.2 },
  heading: { face: BOLD, size: 18, leading: 24 },
  value: { face: BOLD, size: 16, leading: 22 },
  prompt: { face: REGULAR, size: 16, leading: 22 },
  strong: { face: SEMIBOLD, size: 14, leading: 20 },
  body: { face: REGULAR, size: 14, leading: 20 },
  label: { face: SEMIBOLD, size: 12, leading: 16 },
};

export type TypeRole = keyof typeof specs;
export const typeRoles: Record<TypeRole, TypeSpec> = specs;

export function typeAtScale(role: TypeRole, scale: number) {
  const { face, size, leading, ceiling = Infinity } = typeRoles[role];
  const factor = Math.min(scale, ceiling);
  return {
    fontFamily: face,
    fontSize: size * factor,
    lineHeight: leading * factor,
  };
}
