import { Linking } from 'react-native';
import type { Permissions } from '../ports';
import NativePhone from './specs/NativePhone';

export const permissions: Permissions = {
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
