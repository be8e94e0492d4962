import { Linking } from 'react-native';
import type { PermissionDesk } from '../ports';
import NativePhone from './specs/NativePhone';

export const permissions: PermissionDesk = {
  read: () => NativePhone.readGrants(),
  request: step =>
    step === 'notifications'
      ? NativePhone.askForNotifications()
      : NativePhone.askForLocation(step === 'always'),
  onChange(listener) {
    const subscription = NativePhone.onGrantsChange(() => listener());
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
};
