import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { join } from 'node:path';

export function openXcodeProject(root: string) {
  const { rootObject: project } = XcodeProject.open(
    join(root, 'ios/LeaveTime.xcodeproj/project.pbxproj'),
  );
  function targetNamed(name: string) {
    const target = project.props.targets.find(each => each.props.name === name);
    if (!PBXNativeTarget.is(target)) {
      throw new Error(`The Xcode project has no target ${name}`);
    }
    return target;
  }
  return {
    project,
    app: targetNamed('LeaveTime'),
    widget: targetNamed('TripWidget'),
  };
}

export const configurationsOf = (
  owner: PBXNativeTarget | XcodeProject['rootObject'],
) => owner.props.buildConfigurationList.props.buildConfigurations;
