import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Phone } from '../ports';
import { alarms } from './alarms';
import { alerts } from './alerts';
import { readClipboard } from './clipboard';
import { clock } from './clock';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { liveActivity } from './liveActivity';
import { maps } from './maps';
import { permissions } from './permissions';
import { createPositioning } from './positioning';
import { regional } from './regional';
import NativePhone from './specs/NativePhone';
import { voice } from './voice';

export function createIphone(): Phone {
  return {
    clock,
    maps,
    alerts,
    alarms,
    liveActivity,
    positioning: createPositioning(),
    permissions,
    lifecycle,
    regional,
    // The default export is the store that stays out of backups.
    storage: AsyncStorage,
    links,
    voice,
    readClipboard,
    newUuid: () => NativePhone.makeUuid(),
  };
}
