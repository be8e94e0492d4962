import { StyleSheet, View } from 'react-native';
import { TintedTag, Words } from '../../../components/ui';
import type { PermissionStatus } from '../../../core/model';
import { gap, heights, type TintName } from '../../../theme';

interface GrantStatus {
  text: string;
  tint: TintName;
}

const NOT_ASKED: GrantStatus = { text: 'Not asked yet', tint: 'plain' };
const OFF: GrantStatus = { text: 'Off', tint: 'alarm' };

function notificationStatus({
  notifications,
  isTimeSensitiveOn,
}: PermissionStatus): GrantStatus {
  if (notifications !== 'granted')
    return notifications === 'denied' ? OFF : NOT_ASKED;
  return isTimeSensitiveOn
    ? { text: 'On', tint: 'good' }
    : { text: 'On, not time-sensitive', tint: 'caution' };
}

function locationStatus({
  location,
  isLocationPrecise,
}: PermissionStatus): GrantStatus {
  if (location === 'notAsked') return NOT_ASKED;
  if (location === 'denied') return OFF;
  const level = location === 'always' ? 'Always' : 'While using';
  if (!isLocationPrecise)
    return { text: `${level}, approximate`, tint: 'caution' };
  return { text: level, tint: location === 'always' ? 'good' : 'caution' };
}

export function GrantRows({
  permissionStatus,
}: {
  permissionStatus: PermissionStatus;
}) {
  const statuses = {
    Notifications: notificationStatus(permissionStatus),
    Location: locationStatus(permissionStatus),
  };
  return Object.entries(statuses).map(([name, status]) => (
    <View
      key={name}
      accessible
      aria-label={`${name}, ${status.text}`}
      style={styles.row}
    >
      <Words as="prompt">{name}</Words>
      <TintedTag {...status} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    minHeight: heights.target - gap.tight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: gap.tight,
  },
});
