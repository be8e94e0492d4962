/** @jest-environment node */
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundleProblems } from '../bundle';
import { colorProblems } from '../colors';
import { nullabilityProblems, readNullabilitySources } from '../nullability';
import { settingProblems } from '../settings';
import {
  generateBridgeSources,
  shimProblems,
  type BridgeSources,
} from '../shim';
import { targetProblems } from '../targets';

// Each check must pass on the project and fail on a broken copy of it.

const root = join(__dirname, '../../..');
let scratch: string;

beforeEach(() => {
  scratch = mkdtempSync(join(tmpdir(), 'leave-time-test-'));
});
afterEach(() => rmSync(scratch, { recursive: true }));

describe('the Xcode project', () => {
  const PROJECT = 'LeaveTime.xcodeproj/project.pbxproj';
  const INFO = 'LeaveTime/Info.plist';
  const ENTITLEMENTS = 'LeaveTime/LeaveTime.entitlements';
  const STYLE = 'TripWidget/PhaseStyle.swift';
  const ICON = 'LeaveTime/Images.xcassets/AppIcon.appiconset/AppIcon.png';
  const problems = () => [
    ...targetProblems(scratch),
    ...settingProblems(scratch),
    ...colorProblems(scratch),
  ];
  const listEntry = (comment: string) =>
    new RegExp(`\\w+ /\\* ${comment} \\*/,`);

  beforeEach(() => {
    const filter = (path: string) =>
      !/\/ios\/(Pods|build)$|\.build$/.test(path);
    for (const folder of ['ios', 'src/assets/fonts']) {
      cpSync(join(root, folder), join(scratch, folder), {
        recursive: true,
        filter,
      });
    }
  });

  test('passes as it is', () => {
    expect(problems()).toEqual([]);
  });

  test('fails on a Swift file that is in no target', () => {
    writeFileSync(join(scratch, 'ios/Shared/New.swift'), '');
    expect(problems()).toEqual([
      'App sources lack ios/Shared/New.swift',
      'Widget sources lack ios/Shared/New.swift',
    ]);
  });

  test('fails on a listed file that is gone', () => {
    rmSync(join(scratch, 'ios/TripWidget/LockScreenView.swift'));
    expect(problems()).toEqual([
      'Widget sources should not have ios/TripWidget/LockScreenView.swift',
    ]);
  });

  test.each<[string, string, string | RegExp, string]>([
    [
      'App sources lack',
      PROJECT,
      listEntry('TripIntents.swift in Sources'),
      '',
    ],
    [
      'App resources lack',
      PROJECT,
      listEntry('PretendardStd-Bold.otf in Resources'),
      '',
    ],
    ['does not embed', PROJECT, listEntry('Embed Foundation Extensions'), ''],
    [
      'does not embed',
      PROJECT,
      'dstSubfolderSpec = 13',
      'dstSubfolderSpec = 10',
    ],
    [
      'after the script',
      PROJECT,
      /(\w+ \/\* Embed Foundation.*,)(\s+.*,)/,
      '$2$1',
    ],
    ['does not depend', PROJECT, listEntry('PBXTargetDependency'), ''],
    ['time-sensitive', PROJECT, /CODE_SIGN_ENTITLEMENTS = .*/, ''],
    ['DEVELOPMENT_TEAM', PROJECT, 'SKIP_INSTALL', 'DEVELOPMENT_TEAM'],
    ['APP_BUNDLE_ID', PROJECT, /baseConfigurationReference = .*Signing.*/, ''],
    ['TARGETED_DEVICE_FAMILY', PROJECT, 'FAMILY = 1', 'FAMILY = "1,2"'],
    ['time-sensitive', ENTITLEMENTS, '<true/>', '<false/>'],
    ['ITSAppUsesNonExemptEncryption', INFO, 'ITSAppUses', 'Other'],
    ['UIBackgroundModes', INFO, '>location<', '>audio<'],
    ['NSSupportsLiveActivities', INFO, 'NSSupportsLiveActivities', 'Other'],
    ['NSLocationAlways', INFO, /During a trip[^<]*/, 'To do'],
    ['LSApplicationQueriesSchemes', INFO, '<string>waze</string>', ''],
    ['UIAppFonts', INFO, 'Std-Bold', 'Std-Black'],
    ['NSAppTransportSecurity', INFO, 'LocalNetworking', 'ArbitraryLoads'],
    ['NSExtension', 'TripWidget/Info.plist', 'widgetkit', 'share'],
    ['NSAlarmKitUsageDescription', INFO, 'NSAlarmKit', 'Other'],
    ['OTHER_LDFLAGS', PROJECT, '-weak_framework', '-framework'],
    ['backgroundColor for leave is #DC2627', STYLE, 'DC2626', 'DC2627'],
    ['textColor for getReady is #000000', STYLE, '1A1A1A', '000000'],
    ['backgroundColor for relax is missing', STYLE, 'rgb(0x15803D)', '.green'],
    ['alpha channel', ICON, /(IHDR.{9})./s, '$1\u0006'],
  ])('fails with "%s" on a break in %s', (message, file, from, to) => {
    const path = join(scratch, 'ios', file);
    writeFileSync(
      path,
      readFileSync(path, 'latin1').replace(from, to),
      'latin1',
    );
    expect(problems()).toEqual([expect.stringContaining(message)]);
  });
});

describe('the shim', () => {
  let generated: BridgeSources | undefined;
  const sources = () => (generated ??= generateBridgeSources(root, scratch));

  test('passes as it is', () => {
    expect(shimProblems(sources())).toEqual([]);
  });

  test.each<[string, keyof BridgeSources, string, string]>([
    ['lacks (NSString*)makeUuid', 'shim', ')makeUuid', ')makeId'],
    [
      'lacks (void)scheduleAlert',
      'shim',
      '(double)fireAt',
      '(NSNumber *)fireAt',
    ],
    ['lacks (void)added', 'protocol', '@end', '- (void)added;\n@end'],
    ['never calls emitOnVoiceRequest', 'shim', 'emitOnVoiceRequest', 'self'],
    ['expose describePoint:lng:promise:', 'swift', 'Point:lng:', 'Point:lon:'],
    ['expose endBackgroundTask:', 'swift', '@objc(endBackgroundTask:)', ''],
    ['expose readRegional', 'swift', '@objc(readRegional)', ''],
    ['codegenConfig does not map', 'providers', 'LTPhoneModule', 'Other'],
    ['Codegen wrote no', 'protocol', '@protocol NativePhoneSpec', ''],
  ])('fails with "%s" on a break in the %s', (message, part, from, to) => {
    const broken = { ...sources(), [part]: sources()[part].replace(from, to) };
    expect(shimProblems(broken)).toEqual([expect.stringContaining(message)]);
  });
});

describe('values from React Native', () => {
  const { swift, headers } = readNullabilitySources(root);
  const problemsIn = (code: string) =>
    nullabilityProblems({ swift: code, headers });

  test('pass as they are', () => {
    expect(problemsIn(swift)).toEqual([]);
  });

  test('fail without the fallback for the dev menu, which is nil in Release', () => {
    expect(
      problemsIn(swift.replace(' ?? RCTDevMenuConfiguration()', '')),
    ).toEqual([
      expect.stringContaining('RCTDevMenuConfiguration.default may be nil'),
    ]);
  });

  test.each([
    ['RCTDevMenuConfiguration.default()!', 1],
    ['other ?? RCTDevMenuConfiguration.default()', 1],
    ['RCTNotInAnyHeader.shared.start()', 1],
    ['RCTDevMenuConfiguration.default()?.description', 0],
    ['RCTBundleURLProvider.sharedSettings().description', 0],
    ['// RCTDevMenuConfiguration.default()', 0],
  ])('%s has %i problems', (code, count) => {
    expect(problemsIn(code)).toHaveLength(count);
  });
});

describe('the release bundle', () => {
  const sources = [
    'index.js',
    'src/api/iphone/index.ts',
    'node_modules/a/tools/b.js',
  ];
  const bytecodeBytes = 3_300_000;

  test('may reach the size limit but not pass it', () => {
    expect(bundleProblems({ sources, bytecodeBytes })).toEqual([]);
    expect(
      bundleProblems({ sources, bytecodeBytes: bytecodeBytes + 1 }),
    ).toHaveLength(1);
  });

  test('must hold the real phone', () => {
    expect(bundleProblems({ sources: ['index.js'], bytecodeBytes })).toEqual([
      'The release bundle lacks src/api/iphone/index.ts',
    ]);
  });

  test.each([
    'src/api/standin/index.ts',
    'src/features/home/screens/Home.stories.tsx',
    'src/core/__tests__/trips.ts',
    'preview/main.tsx',
    'tools/replay.ts',
    'node_modules/@storybook/react/index.js',
  ])('may not hold %s', extra => {
    expect(
      bundleProblems({ sources: [...sources, extra], bytecodeBytes }),
    ).toEqual([`The release bundle contains ${extra}`]);
  });
});
