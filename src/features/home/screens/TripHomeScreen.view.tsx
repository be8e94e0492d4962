import { View } from 'react-native';
import {
  AppButton,
  AppText,
  ConfirmSheet,
  IconButton,
  Screen,
  Surface,
} from '../../../components/ui';
import type { EndedTrip, Regional, RunningTrip } from '../../../core/model';
import type { RecalculationFailure } from '../../../core/traffic';
import type { StorageStatus } from '../../../runtime/runtimeStore';
import { appColors, useIsTextLarge } from '../../../theme';
import {
  type NoticeAction,
  type NoticeId,
  NOTICES,
} from '../../shared/notices';
import { NoticeList } from '../components/NoticeList';
import { NoTrip } from '../components/NoTrip';
import { PhaseCard } from '../components/PhaseCard';
import { TripDetails } from '../components/TripDetails';
import { styles } from './TripHomeScreen.styles';

export type HomeAction =
  | 'newTrip'
  | 'history'
  | 'settings'
  | 'onMyWay'
  | 'arrived'
  | 'openInMaps'
  | 'edit'
  | 'requestCancel'
  | 'cancel'
  | 'keepTrip'
  | NoticeAction;

interface TripHomeViewProps {
  storageStatus: StorageStatus;
  trip: RunningTrip | null;
  failure: RecalculationFailure | null;
  lastTrip?: EndedTrip;
  notices: NoticeId[];
  regional: Regional;
  isConfirmingCancel: boolean;
  onAction(action: HomeAction): void;
}

export function TripHomeView(props: TripHomeViewProps) {
  const {
    storageStatus,
    trip,
    failure,
    lastTrip,
    notices,
    regional,
    isConfirmingCancel,
    onAction,
  } = props;
  const isTextLarge = useIsTextLarge();
  const handler = (action: HomeAction) => () => onAction(action);

  const header = (
    <>
      <AppText
        variant="wordmark"
        role="heading"
        color={appColors.primary}
        style={styles.wordmark}
      >
        Leave Time
      </AppText>
      {trip && (
        <IconButton label="New trip" icon="plus" onPress={handler('newTrip')} />
      )}
      {storageStatus === 'ready' && (
        <>
          <IconButton
            label="History"
            icon="history"
            onPress={handler('history')}
          />
          <IconButton
            label="Settings"
            icon="settings"
            onPress={handler('settings')}
          />
        </>
      )}
    </>
  );

  if (!trip) {
    return (
      <Screen key="empty" header={header}>
        <NoticeList ids={notices} onAction={onAction} />
        <NoTrip
          {...{ storageStatus, lastTrip, regional }}
          onNewTrip={handler('newTrip')}
          onRetry={handler('retry')}
        />
      </Screen>
    );
  }

  const errors = notices.filter(id => NOTICES[id].variant === 'error');
  const warnings = notices.filter(id => NOTICES[id].variant !== 'error');
  const openInMaps = (
    <AppButton
      label="Open in maps"
      icon="directions"
      variant="secondary"
      onPress={handler('openInMaps')}
      style={styles.half}
    />
  );
  const footer = (
    <View style={styles.buttonRow}>
      {trip.state === 'onMyWay' ? (
        <AppButton
          label="I'm here"
          icon="flag"
          onPress={handler('arrived')}
          style={styles.half}
        />
      ) : (
        <AppButton
          label="On my way"
          icon="car"
          onPress={handler('onMyWay')}
          style={styles.half}
        />
      )}
      {!isTextLarge && openInMaps}
    </View>
  );

  return (
    <Screen key={trip.id} header={header} footer={footer} layout="edgeToEdge">
      {errors.length > 0 && (
        <View style={styles.errors}>
          <NoticeList ids={errors} onAction={onAction} />
        </View>
      )}
      <PhaseCard trip={trip} failure={failure} regional={regional} />
      <View style={styles.details}>
        <Surface>
          <NoticeList ids={warnings} onAction={onAction} />
          <TripDetails trip={trip} failure={failure} regional={regional} />
        </Surface>
        {isTextLarge && openInMaps}
        <View style={styles.buttonRow}>
          <AppButton
            label="Edit"
            icon="edit"
            variant="secondary"
            onPress={handler('edit')}
            style={styles.half}
          />
          <AppButton
            label="Cancel trip"
            icon="close"
            variant="destructive"
            onPress={handler('requestCancel')}
            style={styles.half}
          />
        </View>
      </View>
      {isConfirmingCancel && (
        <ConfirmSheet
          title="Cancel this trip?"
          message={`You will get no more alerts for ${trip.destinationName}.`}
          confirmLabel="Yes, cancel it"
          cancelLabel="Keep the trip"
          onConfirm={handler('cancel')}
          onCancel={handler('keepTrip')}
        />
      )}
    </Screen>
  );
}
