import { AppButton, AppText, Surface } from '../../../components/ui';
import type { TripPreview } from '../../../core/tripPreview';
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
        <AppText color={appColors.textSecondary}>
          {preview.kind === 'failed'
            ? `${driveFailureText(preview.failure)}. You can enter the drive time yourself.`
            : WAITING_TEXTS[preview.for]}
        </AppText>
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
