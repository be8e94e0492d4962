import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { failedChecks } from './problems';
import { configurationsOf, openXcodeProject } from './xcodeProject';

type Values = Record<string, unknown>;

const isSentence = (value: unknown) =>
  typeof value === 'string' && value.length > 20;

/** A wanted value is exact, a test, or undefined for a key that must be absent. */
function differences(name: string, actual: object | null, wanted: Values) {
  return Object.entries(wanted).flatMap(([key, want]) => {
    // Through JSON, to compare plain values whatever the parser returns.
    const json = JSON.stringify((actual as Values | null)?.[key]);
    const value: unknown = json && JSON.parse(json);
    const holds =
      typeof want === 'function' ? want(value) : isDeepStrictEqual(value, want);
    return holds ? [] : [`${name}: ${key} is ${json ?? 'missing'}`];
  });
}

const appInfo = (fonts: string[]): Values => ({
  CFBundleDisplayName: 'Leave Time',
  // Otherwise App Store Connect asks at every upload.
  ITSAppUsesNonExemptEncryption: false,
  LSApplicationQueriesSchemes: ['comgooglemaps', 'waze', 'osmandmaps'],
  NSAlarmKitUsageDescription: isSentence,
  // Only for Metro, in a debug build.
  NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
  NSLocationAlwaysAndWhenInUseUsageDescription: isSentence,
  NSLocationWhenInUseUsageDescription: isSentence,
  NSSupportsLiveActivities: true,
  // Storage stays out of backups unless this is set.
  RCTAsyncStorageExcludeFromBackup: undefined,
  UIAppFonts: (listed?: string[]) => listed?.sort().join() === fonts.join(),
  UIApplicationSceneManifest: Boolean,
  UIBackgroundModes: ['location'],
  UILaunchScreen: { UIColorName: 'Page' },
  UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
  UIUserInterfaceStyle: 'Light',
});

const APP_ENTITLEMENTS = {
  'com.apple.developer.usernotifications.time-sensitive': true,
  // It would make the trip unreadable while the phone is locked.
  'com.apple.developer.default-data-protection': undefined,
};

const WIDGET_INFO = {
  NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
};

const PROJECT_SETTINGS = {
  DEVELOPMENT_TEAM: undefined,
  IPHONEOS_DEPLOYMENT_TARGET: (version: unknown) => Number(version) === 18,
  TARGETED_DEVICE_FAMILY: (family: unknown) => Number(family) === 1,
};

const targetSettings = (bundleId: string) => ({
  PRODUCT_BUNDLE_IDENTIFIER: bundleId,
  DEVELOPMENT_TEAM: undefined,
  IPHONEOS_DEPLOYMENT_TARGET: undefined,
  TARGETED_DEVICE_FAMILY: undefined,
});

const APP_SETTINGS = {
  ...targetSettings('$(APP_BUNDLE_ID)'),
  // Before iOS 26 there is no AlarmKit, and an app that requires it does not launch.
  OTHER_LDFLAGS: (flags: unknown) =>
    [flags].flat().join(' ').includes('-weak_framework AlarmKit'),
};

function iconProblems(root: string) {
  const png = readFileSync(
    join(root, 'ios/LeaveTime/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );
  const [width, height, colourType] = [
    png.readUInt32BE(16),
    png.readUInt32BE(20),
    png[25],
  ];
  const RGB = 2;
  return failedChecks(
    [width === 1024 && height === 1024, 'The icon is not 1024 by 1024'],
    [colourType === RGB, 'The icon has an alpha channel'],
  );
}

export function settingProblems(root: string) {
  const { project, app, widget } = openXcodeProject(root);
  const fonts = readdirSync(join(root, 'src/assets/fonts'))
    .filter(file => file.endsWith('.otf'))
    .sort();
  const problems = [
    ...configurationsOf(project).flatMap(each => [
      ...differences('Project', each.props.buildSettings, PROJECT_SETTINGS),
      ...differences('Signing.xcconfig', each.getBaseConfigurationSettings(), {
        APP_BUNDLE_ID: Boolean,
      }),
    ]),
    ...configurationsOf(app).flatMap(each => [
      ...differences('App', each.props.buildSettings, APP_SETTINGS),
      ...differences('App Info.plist', each.getInfoPlist(), appInfo(fonts)),
      ...differences('Entitlements', each.getEntitlements(), APP_ENTITLEMENTS),
    ]),
    ...configurationsOf(widget).flatMap(each => [
      ...differences(
        'Widget',
        each.props.buildSettings,
        targetSettings('$(APP_BUNDLE_ID).TripWidget'),
      ),
      ...differences('Widget Info.plist', each.getInfoPlist(), WIDGET_INFO),
    ]),
    ...iconProblems(root),
  ];
  // Debug and Release mostly share their problems.
  return [...new Set(problems)];
}
