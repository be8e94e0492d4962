import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { phaseStyles } from '../../src/theme/colors';
import { failedChecks } from './problems';
import { capturesOf } from './sourceFiles';

const SWIFT_PROPERTIES = [
  ['backgroundColor', 'background'],
  ['textColor', 'foreground'],
] as const;

/** The widget runs no JavaScript, so it repeats the theme's phase colours. */
export function colorProblems(root: string) {
  const swift = readFileSync(
    join(root, 'ios/TripWidget/PhaseStyle.swift'),
    'utf8',
  );
  return SWIFT_PROPERTIES.flatMap(([property, token]) => {
    const [cases = ''] = capturesOf(
      new RegExp(`var ${property}: Color \\{([^}]*)`, 'g'),
      swift,
    );
    return Object.entries(phaseStyles).flatMap(([phase, style]) => {
      const [hex] = capturesOf(
        new RegExp(`\\.${phase}\\b[^:]*: return rgb\\(0x(\\w{6})\\)`, 'g'),
        cases,
      );
      const color = hex ? `#${hex}` : 'missing';
      return failedChecks([
        color.toUpperCase() === style[token].toUpperCase(),
        `The widget's ${property} for ${phase} is ${color}; the theme's is ${style[token]}`,
      ]);
    });
  });
}
