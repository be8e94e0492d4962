import { ActivityIndicator } from 'react-native';
import { AppButton, AppText, EmptyView, Surface } from '../../../components/ui';
import type { EndedTrip, Regional } from '../../../core/model';
import type { StorageStatus } from '../../../runtime/runtimeStore';
import { appColors, useIsTextLarge } from '../../../theme';
import { EndedTripSummary } from '../../shared/EndedTripSummary';
import { useMomentText } from '../../shared/useMomentText';
import type { HomeAction } from '../homeActions';

interface NoTripProps {
  storageStatus: StorageStatus;
  lastTrip: EndedTrip | undefined;
  regional: Regional;
  onAction(action: HomeAction): void;
}

export function NoTrip({
  storageStatus,
  lastTrip,
  regional,
  onAction,
}: NoTripProps) {
  const moment = useMomentText(regional);
  // Large text would let the last trip push "New trip" off the screen.
  const isTextLarge = useIsTextLarge();
  const lastTripCard = lastTrip && (
    <Surface>
      <AppText variant="label" color={appColors.textSecondary}>
        Last trip
      </AppText>
      <EndedTripSummary
        trip={lastTrip}
        deadlineText={moment(lastTrip.deadline)}
      />
      <AppButton
        label="Repeat"
        icon="repeat"
        variant="secondary"
        onPress={() => onAction('repeat')}
      />
    </Surface>
  );

  switch (storageStatus) {
    case 'loading':
      return (
        <ActivityIndicator aria-label="Loading" color={appColors.primary} />
      );
    case 'unreadable':
      return (
        <EmptyView
          icon="warning"
          title="Can't read your trips"
          description="Nothing has been changed, and alerts already set will still fire."
        >
          <AppButton label="Try again" onPress={() => onAction('retry')} />
        </EmptyView>
      );
    case 'fromNewerVersion':
      return (
        <EmptyView
          icon="warning"
          title="Update Leave Time"
          description="A newer version saved your trips. They are untouched, and alerts already set will still fire."
        />
      );
    case 'ready':
      return (
        <>
          {!isTextLarge && lastTripCard}
          <EmptyView
            icon="clock"
            title="When must I leave?"
            description="Say where and by when, and hear when to go."
          >
            <AppButton
              label="New trip"
              icon="plus"
              onPress={() => onAction('newTrip')}
            />
          </EmptyView>
          {isTextLarge && lastTripCard}
        </>
      );
  }
}
