import { ActivityIndicator } from 'react-native';
import { ActionButton, BlankSlate, Paper, Words } from '../../../components/ui';
import type { EndedTrip, Regional } from '../../../core/model';
import type { StorageStatus } from '../../../runtime/runtimeStore';
import { hue } from '../../../theme';
import { EndedTripSummary } from '../../shared/EndedTripSummary';
import { useMomentText } from '../../shared/useMomentText';

interface NoTripProps {
  storageStatus: StorageStatus;
  lastTrip: EndedTrip | undefined;
  regional: Regional;
  onNewTrip(): void;
  onRetry(): void;
}

export function NoTrip({
  storageStatus,
  lastTrip,
  regional,
  onNewTrip,
  onRetry,
}: NoTripProps) {
  const moment = useMomentText(regional);
  switch (storageStatus) {
    case 'loading':
      return <ActivityIndicator aria-label="Loading" color={hue.action} />;
    case 'unreadable':
      return (
        <BlankSlate
          glyph="caution"
          title="Can't read your trips"
          line="Nothing has been changed, and alerts already set will still fire."
        >
          <ActionButton label="Try again" onPress={onRetry} />
        </BlankSlate>
      );
    case 'fromNewerVersion':
      return (
        <BlankSlate
          glyph="caution"
          title="Update Leave Time"
          line="A newer version saved your trips. They are untouched, and alerts already set will still fire."
        />
      );
    case 'ready':
      return (
        <>
          {lastTrip && (
            <Paper>
              <Words as="label" color={hue.softInk}>
                Last trip
              </Words>
              <EndedTripSummary
                trip={lastTrip}
                deadlineText={moment(lastTrip.deadline)}
              />
            </Paper>
          )}
          <BlankSlate
            glyph="clock"
            title="When must I leave?"
            line="Say where and by when, and hear when to go."
          >
            <ActionButton label="New trip" glyph="plus" onPress={onNewTrip} />
          </BlankSlate>
        </>
      );
  }
}
