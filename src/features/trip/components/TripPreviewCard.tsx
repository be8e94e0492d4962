import { AppButton, AppText, Surface } from '../../../components/ui';
import type { PreviewTimes, TripPreview } from '../../../core/tripPreview';
import { appColors } from '../../../theme';
import { driveFailureText } from '../failureTexts';
import { PreviewDetails, type PreviewDetailsProps } from './PreviewDetails';

const WAITING_TEXTS = {
  destination: 'Choose a destination to see when to leave.',
  validFields: 'Check the deadline and minutes to see when to leave.',
  permission: 'The leave time needs your location. Save asks for it.',
  origin: 'Choose where you start from to see when to leave.',
  maps: 'Getting the drive time…',
};

function noteFor(preview: Exclude<TripPreview, PreviewTimes>) {
  switch (preview.kind) {
    case 'waiting':
      return WAITING_TEXTS[preview.for];
    case 'failed':
      return `${driveFailureText(preview.failure)}. You can enter the drive time yourself.`;
    case 'onTheWay':
      return 'You stay on your way after saving. For a leave time and its alerts, tap "Not left yet" on the trip.';
  }
}

interface TripPreviewCardProps extends Omit<PreviewDetailsProps, 'preview'> {
  preview: TripPreview;
  onRequestLocation(): void;
}

export function TripPreviewCard({
  preview,
  onRequestLocation,
  ...rest
}: TripPreviewCardProps) {
  return (
    <Surface>
      {preview.kind === 'ready' ? (
        <PreviewDetails preview={preview} {...rest} />
      ) : (
        <AppText color={appColors.textSecondary}>{noteFor(preview)}</AppText>
      )}
      {preview.kind === 'waiting' && preview.for === 'permission' && (
        <AppButton
          label="Use my location now"
          icon="locate"
          variant="secondary"
          onPress={onRequestLocation}
        />
      )}
    </Surface>
  );
}
