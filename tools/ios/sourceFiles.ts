import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** At any depth, relative to `root`. */
export const listFiles = (root: string, folder: string, pattern: RegExp) =>
  readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' })
    .filter(file => pattern.test(file))
    .map(file => join(folder, file));

export const readFiles = (root: string, folder: string, pattern: RegExp) =>
  listFiles(root, folder, pattern).map(file =>
    readFileSync(join(root, file), 'utf8'),
  );

export const capturesOf = (pattern: RegExp, text: string) =>
  [...text.matchAll(pattern)].map(([, capture = '']) => capture);
