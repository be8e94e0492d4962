import {
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  type PBXBuildFile,
  type PBXNativeTarget,
} from '@bacons/xcode';
import { join, relative } from 'node:path';
import { missingFrom, failedChecks } from './problems';
import { listFiles } from './sourceFiles';
import { openXcodeProject } from './xcodeProject';

const PORTABLE = 'ios/Portable/Sources/Portable';
const PORTABLE_IN_WIDGET = [
  'ActivityCard.swift',
  'EpochTime.swift',
  'TripActivityState.swift',
];
const PLUG_INS_FOLDER = 13;

/** A file's folder decides its target. */
function wantedFiles(root: string) {
  const filesIn = (folder: string, pattern = /\.(swift|mm?)$/) =>
    listFiles(root, folder, pattern);
  return {
    appSources: ['ios/LeaveTime', 'ios/Shared', PORTABLE].flatMap(folder =>
      filesIn(folder),
    ),
    appResources: [
      'ios/LeaveTime/Images.xcassets',
      'ios/LeaveTime/PrivacyInfo.xcprivacy',
      ...filesIn('src/assets/fonts', /\.otf$/),
    ],
    widgetSources: [
      ...['ios/TripWidget', 'ios/Shared'].flatMap(folder => filesIn(folder)),
      ...PORTABLE_IN_WIDGET.map(file => join(PORTABLE, file)),
    ],
  };
}

function embeddingProblems(app: PBXNativeTarget, widget: PBXNativeTarget) {
  const phases = app.props.buildPhases;
  const embedIndex = phases.findIndex(
    phase =>
      PBXCopyFilesBuildPhase.is(phase) &&
      Number(phase.props.dstSubfolderSpec) === PLUG_INS_FOLDER &&
      phase.props.files.some(
        file => file.props.fileRef === widget.props.productReference,
      ),
  );
  const bundleIndex = phases.findIndex(phase =>
    phase.getDisplayName().startsWith('Bundle React Native'),
  );
  return failedChecks(
    [embedIndex >= 0, 'The app does not embed the widget extension'],
    // Any later, and Xcode reports a dependency cycle.
    [
      embedIndex < bundleIndex,
      'The extension is embedded after the script phases',
    ],
    [
      app.getDependencyForTarget(widget) !== undefined,
      'The app does not depend on the widget extension',
    ],
  );
}

export function targetProblems(root: string) {
  const { app, widget } = openXcodeProject(root);
  const wanted = wantedFiles(root);

  function compare(name: string, files: PBXBuildFile[], wantedPaths: string[]) {
    const paths = files
      .map(file => file.props.fileRef)
      .filter(PBXFileReference.is)
      .map(reference => relative(root, reference.getRealPath()));
    return [
      ...missingFrom(paths, wantedPaths).map(path => `${name} lack ${path}`),
      ...missingFrom(wantedPaths, paths).map(
        path => `${name} should not have ${path}`,
      ),
    ];
  }

  return [
    ...compare(
      'App sources',
      app.getSourcesBuildPhase().props.files,
      wanted.appSources,
    ),
    ...compare(
      'App resources',
      app.getResourcesBuildPhase().props.files,
      wanted.appResources,
    ),
    ...compare(
      'Widget sources',
      widget.getSourcesBuildPhase().props.files,
      wanted.widgetSources,
    ),
    ...embeddingProblems(app, widget),
  ];
}
