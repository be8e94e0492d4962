import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { failedChecks } from './problems';
import { runReactNative } from './reactNativeCli';

export const RELEASE_BUNDLE = 'build/release/main.jsbundle';

const MAX_BYTECODE_BYTES = 3_300_000;
const REAL_PHONE = 'src/api/iphone/index.ts';
const DEVELOPMENT_ONLY =
  /^(src\/api\/standin|preview|tools|\.storybook)\/|^src\/.*(\.stories\.|\/__tests__\/)|node_modules\/@?storybook\//;

export interface ReleaseBundle {
  /** Relative to the project's root. */
  sources: string[];
  bytecodeBytes: number;
}

export function buildReleaseBundle(root: string): ReleaseBundle {
  const script = join(root, RELEASE_BUNDLE);
  const sourceMap = `${script}.map`;
  const bytecode = `${script}.hbc`;
  mkdirSync(dirname(script), { recursive: true });
  // Unminified, as in Xcode's build phase: Hermes does that itself.
  runReactNative(root, [
    'bundle',
    '--platform=ios',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
  ]);
  const host = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  execFileSync(
    join(root, 'node_modules/hermes-compiler/hermesc', host, 'hermesc'),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecode,
      script,
    ],
  );
  // Metro writes an index map, with a section for each module.
  const { sections } = JSON.parse(readFileSync(sourceMap, 'utf8')) as {
    sections: { map: { sources: string[] } }[];
  };
  return {
    sources: sections
      .flatMap(({ map }) => map.sources)
      .map(source => relative(root, source)),
    bytecodeBytes: statSync(bytecode).size,
  };
}

export const bundleProblems = ({ sources, bytecodeBytes }: ReleaseBundle) => [
  ...sources
    .filter(source => DEVELOPMENT_ONLY.test(source))
    .map(source => `The release bundle contains ${source}`),
  ...failedChecks(
    [sources.includes(REAL_PHONE), `The release bundle lacks ${REAL_PHONE}`],
    [
      bytecodeBytes <= MAX_BYTECODE_BYTES,
      `The bytecode is ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    ],
  ),
];
