import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildReleaseBundle, bundleProblems } from './bundle';
import { colorProblems } from './colors';
import { nullabilityProblems, readNullabilitySources } from './nullability';
import { settingProblems } from './settings';
import { generateBridgeSources, shimProblems } from './shim';
import { targetProblems } from './targets';

const root = join(__dirname, '../..');
const outDir = mkdtempSync(join(tmpdir(), 'leave-time-ios-'));

function report(subject: string, problems: string[]) {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${subject}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}

try {
  report('Targets and the embedded extension', targetProblems(root));
  report(
    'Build settings, plists, entitlements and icon',
    settingProblems(root),
  );
  report(
    'Codegen and the shim',
    shimProblems(generateBridgeSources(root, outDir)),
  );
  report(
    'Values that Swift takes from React Native',
    nullabilityProblems(readNullabilitySources(root)),
  );
  report("The widget's colours", colorProblems(root));
  const bundle = buildReleaseBundle(root);
  const megabytes = (bundle.bytecodeBytes / 1e6).toFixed(2);
  report(`Release bundle: ${megabytes} MB of bytecode`, bundleProblems(bundle));
} finally {
  rmSync(outDir, { recursive: true });
}
