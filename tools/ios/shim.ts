import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { missingFrom, failedChecks } from './problems';
import { runReactNative } from './reactNativeCli';
import { capturesOf, readFiles } from './sourceFiles';

export interface BridgeSources {
  /** Written by codegen. */
  protocol: string;
  providers: string;
  /** The app's own. */
  shim: string;
  swift: string;
}

export function generateBridgeSources(
  root: string,
  outDir: string,
): BridgeSources {
  runReactNative(root, ['codegen', '--platform=ios', `--outputPath=${outDir}`]);
  const generated = join(outDir, 'build/generated/ios/ReactCodegen');
  const bridge = 'ios/LeaveTime/Bridge';
  const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
  return {
    protocol: read(generated, 'LeaveTimeSpecs/LeaveTimeSpecs.h'),
    providers: read(generated, 'RCTModuleProviders.mm'),
    shim: read(root, bridge, 'LTPhoneModule.mm'),
    swift: readFiles(root, bridge, /\.swift$/).join('\n'),
  };
}

/** With types, since a double read as an object crashes only at run time. */
const signaturesIn = (source: string) =>
  capturesOf(/^- (\([^;{]+)/gm, source).map(signature =>
    signature
      .replace(/\s+/g, ' ')
      .replace(/ ?\* ?/g, '*')
      .trim(),
  );

/** The selectors that the shim sends to Swift. */
function selectorsSentBy(shim: string) {
  const withoutBlocks = shim.replace(/\^\{[^}]*\}/g, '');
  return capturesOf(
    /\[LTPhoneServices(?:\.shared)? ([^\]]+)\]/g,
    withoutBlocks,
  ).map(message => message.match(/\w+:/g)?.join('') ?? message);
}

export function shimProblems({
  protocol,
  providers,
  shim,
  swift,
}: BridgeSources) {
  const [spec = ''] = capturesOf(
    /@protocol NativePhoneSpec(.*?)@end/gs,
    protocol,
  );
  const [className] = capturesOf(/@implementation (\w+)/g, shim);
  const [moduleName] = capturesOf(/moduleName\s*\{\s*return @"(\w+)"/g, shim);
  const exposed = capturesOf(/@objc\(([\w:]+)\)/g, swift);
  const wanted = signaturesIn(spec);
  return [
    ...failedChecks(
      [wanted.length > 0, 'Codegen wrote no NativePhoneSpec'],
      [
        providers.includes(`@"${moduleName}": @"${className}"`),
        `codegenConfig does not map ${moduleName} to ${className}`,
      ],
    ),
    ...missingFrom(signaturesIn(shim), wanted).map(
      method => `The shim lacks ${method}`,
    ),
    ...missingFrom(exposed, selectorsSentBy(shim)).map(
      selector => `Swift does not expose ${selector}`,
    ),
    ...missingFrom(
      capturesOf(/(emitOn\w+)\]/g, shim),
      capturesOf(/(emitOn\w+);/g, protocol),
    ).map(emitter => `The shim never calls ${emitter}`),
  ];
}
