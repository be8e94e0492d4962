import { View } from 'react-native';
import { Screen, Surface } from '../../../components/ui';
import type { EndedTrip, RunningTrip } from '../../../core/model';
import type { StorageStatus } from '../../../runtime/runtimeStore';
import { type NoticeId, NOTICES } from '../../shared/notices';
import type { TrafficState } from '../../shared/trafficNotes';
import { EndTripSheet } from '../components/EndTripSheet';
import { HomeHeader } from '../components/HomeHeader';
import { NoticeList } from '../components/NoticeList';
import { NoTrip } from '../components/NoTrip';
import { PhaseCard } from '../components/PhaseCard';
import { MoreTripButtons, TripFooter } from '../components/TripButtons';
import { TripDetails } from '../components/TripDetails';
import type { EndAction, HomeAction } from '../homeActions';
import { styles } from './TripHomeScreen.styles';

interface TripHomeViewProps extends Omit<TrafficState, 'trip'> {
  storageStatus: StorageStatus;
  trip: RunningTrip | null;
  lastTrip?: EndedTrip;
  notices: NoticeId[];
  isAlarmSet: boolean;
  actionToConfirm?: EndAction;
  onAction(action: HomeAction): void;
}

export function TripHomeView({
  storageStatus,
  trip,
  failure,
  isLocationOn,
  lastTrip,
  notices,
  isAlarmSet,
  regional,
  actionToConfirm,
  onAction,
}: TripHomeViewProps) {
  const header = (
    <HomeHeader
      hasTrip={trip !== null}
      isStorageReady={storageStatus === 'ready'}
      onAction={onAction}
    />
  );

  if (!trip) {
    return (
      <Screen key="empty" header={header}>
        <NoticeList ids={notices} onAction={onAction} />
        <NoTrip {...{ storageStatus, lastTrip, regional, onAction }} />
      </Screen>
    );
  }

  const errors = notices.filter(id => NOTICES[id].variant === 'error');
  const warnings = notices.filter(id => NOTICES[id].variant !== 'error');
  return (
    <Screen
      key={trip.id}
      header={header}
      footer={<TripFooter trip={trip} onAction={onAction} />}
      layout="edgeToEdge"
    >
      {errors.length > 0 && (
        <View style={styles.errors}>
          <NoticeList ids={errors} onAction={onAction} />
        </View>
      )}
      <PhaseCard {...{ trip, failure, isLocationOn, regional }} />
      <View style={styles.details}>
        <Surface>
          <NoticeList ids={warnings} onAction={onAction} />
          <TripDetails {...{ trip, failure, regional, isAlarmSet }} />
        </Surface>
        <MoreTripButtons onAction={onAction} />
      </View>
      {actionToConfirm && (
        <EndTripSheet
          action={actionToConfirm}
          trip={trip}
          onAction={onAction}
        />
      )}
    </Screen>
  );
}
