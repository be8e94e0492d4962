import { appColors, phaseStyles, statusColors } from '..';

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ...Object.values(phaseStyles),
  ...Object.values(statusColors),
  ...[appColors.background, appColors.surface].flatMap(background =>
    [
      appColors.text,
      appColors.textSecondary,
      appColors.primary,
      appColors.error,
    ].map(foreground => ({ background, foreground })),
  ),
  { background: appColors.highlight, foreground: appColors.text },
])(
  '$foreground on $background has a contrast of 4.5 or more',
  ({ background, foreground }) => {
    const [dark, light] = [luminance(background), luminance(foreground)].sort(
      (a, b) => a - b,
    );
    expect((light + 0.05) / (dark + 0.05)).toBeGreaterThanOrEqual(4.5);
  },
);
