import { useClockSelector } from '../../../components/clock';
import { AppButton, AppText, Banner } from '../../../components/ui';
import type { AlarmAdvice } from '../../../core/alarmAdvice';
import { driveMinutes, minutesPast } from '../../../core/leaveTime';
import type { Regional } from '../../../core/model';
import { clockText, minutesText } from '../../../core/time/wording';
import { localDayAt } from '../../../core/time/zone';
import type { PreviewTimes } from '../../../core/tripPreview';
import { appColors } from '../../../theme';
import { DRIVE_SOURCE_NAMES } from '../../shared/driveSources';
import {
  FROM_LAST_POSITION,
  notUpdatedSince,
  PARTLY_UPDATED,
} from '../../shared/trafficNotes';
import { useMomentText } from '../../shared/useMomentText';

export interface PreviewDetailsProps {
  preview: PreviewTimes;
  regional: Regional;
  onApplyBuffer(minutes: number): void;
  onUseAlarm(): void;
}

function sourceText({ drive, status }: PreviewTimes) {
  if (status === 'checking') return 'Checking traffic…';
  return status === 'old' && drive.driveSource !== 'estimate'
    ? 'Old traffic'
    : DRIVE_SOURCE_NAMES[drive.driveSource];
}

function doubtText(
  { drive, status }: PreviewTimes,
  moment: (instant: number) => string,
) {
  if (status === 'partial') return PARTLY_UPDATED;
  if (status === 'noPosition') return FROM_LAST_POSITION;
  if (status !== 'old' || drive.trafficComputedAt === null) return null;
  return notUpdatedSince(moment(drive.trafficComputedAt));
}

function adviceText(advice: AlarmAdvice, readyText: string) {
  const silent = `A muted iPhone will stay silent at ${readyText}.`;
  if (advice === 'notChosen') return silent;
  return advice === 'tooNear'
    ? `No alarm rings this near the destination. ${silent} Set an alarm for then in Clock.`
    : `${silent} Set an alarm for then in Clock.`;
}

export function PreviewDetails({
  preview,
  regional,
  onApplyBuffer,
  onUseAlarm,
}: PreviewDetailsProps) {
  const { drive, leaveAt, readyAt, suggestedBufferMin, alarmAdvice } = preview;
  const moment = useMomentText(regional);
  const lateMin = useClockSelector(now =>
    now >= leaveAt ? minutesPast(leaveAt, now) : null,
  );
  const isOneDay =
    localDayAt(readyAt, regional.timeZone) ===
    localDayAt(leaveAt, regional.timeZone);
  const readyText = isOneDay ? clockText(readyAt, regional) : moment(readyAt);
  const doubt = doubtText(preview, moment);

  return (
    <>
      <AppText variant="heading" color={appColors.primary}>
        Leave at {moment(leaveAt)}, get ready at {readyText}
      </AppText>
      <AppText color={appColors.textSecondary}>
        {minutesText(driveMinutes(drive.driveSec))} drive ·{' '}
        {sourceText(preview)}
      </AppText>
      {drive.driveSource === 'here' && (
        <AppText color={appColors.textSecondary}>
          The leave time moves earlier as you go further. The way back is timed
          by car.
        </AppText>
      )}
      {lateMin !== null && (
        <Banner
          variant="error"
          text={`The time to leave has already passed.${lateMin ? ` You are ${lateMin} min late.` : ''}`}
        />
      )}
      {doubt !== null && <Banner variant="warning" text={doubt} />}
      {alarmAdvice !== null && (
        <Banner
          variant="warning"
          icon="bellOff"
          text={adviceText(alarmAdvice, readyText)}
          action={
            alarmAdvice === 'notChosen'
              ? { label: 'Use an alarm', onPress: onUseAlarm }
              : undefined
          }
        />
      )}
      {suggestedBufferMin !== null && lateMin === null && (
        <AppButton
          label={`Use a ${suggestedBufferMin} min buffer for delays`}
          variant="secondary"
          onPress={() => onApplyBuffer(suggestedBufferMin)}
        />
      )}
    </>
  );
}
