import { Linking } from 'react-native';
import type { PermissionStep } from '../../core/model';
import type { Permissions } from '../ports';
import NativePhone from './specs/NativePhone';

const PROMPTS: Record<PermissionStep, () => Promise<void>> = {
  whileInUse: () => NativePhone.requestLocation(false),
  always: () => NativePhone.requestLocation(true),
  notifications: () => NativePhone.requestNotifications(),
  alarms: () => NativePhone.requestAlarms(),
};

export const permissions: Permissions = {
  read: () => NativePhone.readPermissions(),
  request: step => PROMPTS[step](),
  onChange(listener) {
    const subscription = NativePhone.onPermissionsChange(() => listener());
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
