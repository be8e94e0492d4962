import { hue, phaseLooks, tints } from '..';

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
  ...Object.values(phaseLooks),
  ...Object.values(tints),
  ...[hue.page, hue.paper].flatMap(fill =>
    [hue.ink, hue.softInk, hue.action, hue.alarm].map(ink => ({ fill, ink })),
  ),
  { fill: hue.marker, ink: hue.ink },
])('$ink on $fill has a contrast of 4.5 or more', ({ fill, ink }) => {
  const [dark, light] = [luminance(fill), luminance(ink)].sort((a, b) => a - b);
  expect((light + 0.05) / (dark + 0.05)).toBeGreaterThanOrEqual(4.5);
});
