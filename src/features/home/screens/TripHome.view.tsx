import { View } from 'react-native';
import {
  ActionButton,
  ConfirmPanel,
  GlyphButton,
  PageFrame,
  Paper,
  Words,
} from '../../../components/ui';
import type { EndedTrip, Regional, RunningTrip } from '../../../core/model';
import type { RecalculationFailure } from '../../../core/tracking';
import type { StorageStatus } from '../../../runtime/runtimeStore';
import { hue, useIsTextLarge } from '../../../theme';
import { type NoticeId, NOTICES, type Remedy } from '../../shared/notices';
import { NoticeList } from '../components/NoticeList';
import { NoTrip } from '../components/NoTrip';
import { PhaseCard } from '../components/PhaseCard';
import { TripSum } from '../components/TripSum';
import { styles } from './TripHome.styles';

export type HomeAction =
  | 'newTrip'
  | 'history'
  | 'settings'
  | 'onMyWay'
  | 'arrived'
  | 'openInMaps'
  | 'edit'
  | 'askToCancel'
  | 'cancel'
  | 'keep'
  | Remedy;

interface TripHomeViewProps {
  storageStatus: StorageStatus;
  trip: RunningTrip | null;
  failure: RecalculationFailure | null;
  lastTrip?: EndedTrip;
  notices: NoticeId[];
  regional: Regional;
  isAskingToCancel: boolean;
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
    isAskingToCancel,
    onAction,
  } = props;
  const isTextLarge = useIsTextLarge();
  const act = (action: HomeAction) => () => onAction(action);

  const bar = (
    <>
      <Words
        as="wordmark"
        role="heading"
        color={hue.action}
        style={styles.wordmark}
      >
        Leave Time
      </Words>
      {trip && (
        <GlyphButton label="New trip" glyph="plus" onPress={act('newTrip')} />
      )}
      {storageStatus === 'ready' && (
        <>
          <GlyphButton
            label="History"
            glyph="history"
            onPress={act('history')}
          />
          <GlyphButton
            label="Settings"
            glyph="settings"
            onPress={act('settings')}
          />
        </>
      )}
    </>
  );

  if (!trip) {
    return (
      <PageFrame key="empty" bar={bar}>
        <NoticeList ids={notices} onRemedy={onAction} />
        <NoTrip
          {...{ storageStatus, lastTrip, regional }}
          onNewTrip={act('newTrip')}
          onRetry={act('retry')}
        />
      </PageFrame>
    );
  }

  const alarms = notices.filter(id => NOTICES[id].tint === 'alarm');
  const cautions = notices.filter(id => NOTICES[id].tint !== 'alarm');
  const openInMaps = (
    <ActionButton
      label="Open in maps"
      glyph="directions"
      weight="second"
      onPress={act('openInMaps')}
      style={styles.half}
    />
  );
  const footer = (
    <View style={styles.pair}>
      {trip.state === 'onMyWay' ? (
        <ActionButton
          label="I'm here"
          glyph="flag"
          onPress={act('arrived')}
          style={styles.half}
        />
      ) : (
        <ActionButton
          label="On my way"
          glyph="car"
          onPress={act('onMyWay')}
          style={styles.half}
        />
      )}
      {!isTextLarge && openInMaps}
    </View>
  );

  return (
    <PageFrame key={trip.id} bar={bar} footer={footer} body="edgeToEdge">
      {alarms.length > 0 && (
        <View style={styles.alarms}>
          <NoticeList ids={alarms} onRemedy={onAction} />
        </View>
      )}
      <PhaseCard trip={trip} failure={failure} regional={regional} />
      <View style={styles.details}>
        <Paper>
          <NoticeList ids={cautions} onRemedy={onAction} />
          <TripSum trip={trip} failure={failure} regional={regional} />
        </Paper>
        {isTextLarge && openInMaps}
        <View style={styles.pair}>
          <ActionButton
            label="Edit"
            glyph="edit"
            weight="second"
            onPress={act('edit')}
            style={styles.half}
          />
          <ActionButton
            label="Cancel trip"
            glyph="close"
            weight="risky"
            onPress={act('askToCancel')}
            style={styles.half}
          />
        </View>
      </View>
      {isAskingToCancel && (
        <ConfirmPanel
          question="Cancel this trip?"
          consequence={`You will get no more alerts for ${trip.destinationName}.`}
          yes="Yes, cancel it"
          no="Keep the trip"
          onYes={act('cancel')}
          onNo={act('keep')}
        />
      )}
    </PageFrame>
  );
}
