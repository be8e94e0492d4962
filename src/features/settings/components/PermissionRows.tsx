import { StyleSheet, View } from 'react-native';
import { AppText, Tag } from '../../../components/ui';
import type { PermissionStatus } from '../../../core/model';
import { heights, space, type StatusVariant } from '../../../theme';

interface StatusTag {
  text: string;
  variant: StatusVariant;
}

const NOT_ASKED: StatusTag = { text: 'Not asked yet', variant: 'neutral' };
const OFF: StatusTag = { text: 'Off', variant: 'error' };
const ON: StatusTag = { text: 'On', variant: 'success' };
const ALARM_TAGS = { notAsked: NOT_ASKED, denied: OFF, granted: ON };

function notificationTag({
  notifications,
  isTimeSensitiveOn,
}: PermissionStatus): StatusTag {
  if (notifications !== 'granted')
    return notifications === 'denied' ? OFF : NOT_ASKED;
  return isTimeSensitiveOn
    ? ON
    : { text: 'On, not time-sensitive', variant: 'warning' };
}

function locationTag({
  location,
  isLocationPrecise,
}: PermissionStatus): StatusTag {
  if (location === 'notAsked') return NOT_ASKED;
  if (location === 'denied') return OFF;
  const level = location === 'always' ? 'Always' : 'While using';
  if (!isLocationPrecise)
    return { text: `${level}, approximate`, variant: 'warning' };
  return {
    text: level,
    variant: location === 'always' ? 'success' : 'warning',
  };
}

export function PermissionRows({
  permissionStatus,
}: {
  permissionStatus: PermissionStatus;
}) {
  const { alarms } = permissionStatus;
  const statuses = {
    Notifications: notificationTag(permissionStatus),
    ...(alarms !== 'unavailable' && { Alarms: ALARM_TAGS[alarms] }),
    Location: locationTag(permissionStatus),
  };
  return Object.entries(statuses).map(([name, status]) => (
    <View
      key={name}
      accessible
      aria-label={`${name}, ${status.text}`}
      style={styles.row}
    >
      <AppText variant="bodyLarge">{name}</AppText>
      <Tag {...status} />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {
    minHeight: heights.touchTarget - space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
