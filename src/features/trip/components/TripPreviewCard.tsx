import { useClockSelector } from '../../../components/clock';
import { AppButton, AppText, Banner, Surface } from '../../../components/ui';
import { driveMinutes, minutesPast } from '../../../core/leaveTime';
import type { Regional } from '../../../core/model';
import { clockText, minutesText } from '../../../core/time/wording';
import { localDayAt } from '../../../core/time/zone';
import { appColors } from '../../../theme';
import { DRIVE_SOURCE_NAMES } from '../../shared/driveSources';
import { useMomentText } from '../../shared/useMomentText';
import { driveFailureText, type TripPreview } from '../tripPreview';

const WAITING_TEXTS = {
  destination: 'Choose a destination to see when to leave.',
  validFields: 'Check the deadline and minutes to see when to leave.',
  permission: 'The leave time needs your location. Save asks for it.',
  origin: 'Choose where you start from to see when to leave.',
  maps: 'Getting the drive time…',
};

interface TripPreviewCardProps<Preview> {
  preview: Preview;
  regional: Regional;
  onApplyBuffer(minutes: number): void;
}

function ReadyPreview({
  preview,
  regional,
  onApplyBuffer,
}: TripPreviewCardProps<Extract<TripPreview, { kind: 'ready' }>>) {
  const { drive, leaveAt, readyAt, suggestedBufferMin } = preview;
  const moment = useMomentText(regional);
  const lateMin = useClockSelector(now =>
    now >= leaveAt ? minutesPast(leaveAt, now) : null,
  );
  const isOneDay =
    localDayAt(readyAt, regional.timeZone) ===
    localDayAt(leaveAt, regional.timeZone);
  const readyText = isOneDay ? clockText(readyAt, regional) : moment(readyAt);

  return (
    <Surface>
      <AppText variant="heading" color={appColors.primary}>
        Leave at {moment(leaveAt)}, get ready at {readyText}
      </AppText>
      <AppText color={appColors.textSecondary}>
        {minutesText(driveMinutes(drive.driveSec))} drive ·{' '}
        {DRIVE_SOURCE_NAMES[drive.driveSource]}
      </AppText>
      {lateMin !== null && (
        <Banner
          variant="error"
          text={`The time to leave has already passed.${lateMin ? ` You are ${lateMin} min late.` : ''}`}
        />
      )}
      {suggestedBufferMin !== null && lateMin === null && (
        <AppButton
          label={`Use a ${suggestedBufferMin} min buffer for delays`}
          variant="secondary"
          onPress={() => onApplyBuffer(suggestedBufferMin)}
        />
      )}
    </Surface>
  );
}

export function TripPreviewCard({
  preview,
  ...rest
}: TripPreviewCardProps<TripPreview>) {
  if (preview.kind === 'ready')
    return <ReadyPreview preview={preview} {...rest} />;
  return (
    <Surface>
      <AppText color={appColors.textSecondary}>
        {preview.kind === 'failed'
          ? `${driveFailureText(preview.failure)}. You can still save, and enter the minutes yourself.`
          : WAITING_TEXTS[preview.for]}
      </AppText>
    </Surface>
  );
}
