import type { DriveSource } from '../../core/model';

export const DRIVE_SOURCE_NAMES: Record<DriveSource, string> = {
  live: 'Live traffic',
  expected: 'Expected traffic',
  manual: 'Manual drive time',
  estimate: 'Estimate',
  here: 'You are here',
};
