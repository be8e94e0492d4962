import type { RegionalSettings } from '../ports';
import NativePhone from './specs/NativePhone';

// From Swift, because Hermes keeps the zone that it started in.
export const regional: RegionalSettings = {
  read: () => NativePhone.readRegional(),
  onChange(listener) {
    const subscription = NativePhone.onRegionalChange(() => listener());
    return () => subscription.remove();
  },
};
