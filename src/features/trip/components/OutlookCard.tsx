import { useTicking } from '../../../components/ticking';
import { ActionButton, NoticeBox, Paper, Words } from '../../../components/ui';
import { driveMinutes, minutesPast } from '../../../core/leaveTime';
import type { Regional } from '../../../core/model';
import { clockText, minutesText } from '../../../core/time/wording';
import { localDayAt } from '../../../core/time/zone';
import { hue } from '../../../theme';
import { DRIVE_SOURCE_NAMES } from '../../shared/driveSources';
import { useMomentText } from '../../shared/useMomentText';
import { driveFailureText, type TripOutlook } from '../tripOutlook';

const WAITING_TEXTS = {
  destination: 'Choose a destination to see when to leave.',
  validFields: 'Check the deadline and minutes to see when to leave.',
  permission: 'The leave time needs your location. Save asks for it.',
  origin: 'Choose where you start from to see when to leave.',
  maps: 'Getting the drive time…',
};

interface OutlookCardProps<Outlook> {
  outlook: Outlook;
  regional: Regional;
  onTakeBuffer(minutes: number): void;
}

function ReadyOutlook({
  outlook,
  regional,
  onTakeBuffer,
}: OutlookCardProps<Extract<TripOutlook, { kind: 'ready' }>>) {
  const { drive, leaveAt, readyAt, suggestedBufferMin } = outlook;
  const moment = useMomentText(regional);
  const lateMin = useTicking(now =>
    now >= leaveAt ? minutesPast(leaveAt, now) : null,
  );
  const isOneDay =
    localDayAt(readyAt, regional.timeZone) ===
    localDayAt(leaveAt, regional.timeZone);
  const readyText = isOneDay ? clockText(readyAt, regional) : moment(readyAt);

  return (
    <Paper>
      <Words as="heading" color={hue.action}>
        Leave at {moment(leaveAt)}, get ready at {readyText}
      </Words>
      <Words color={hue.softInk}>
        {minutesText(driveMinutes(drive.driveSec))} drive ·{' '}
        {DRIVE_SOURCE_NAMES[drive.driveSource]}
      </Words>
      {lateMin !== null && (
        <NoticeBox
          tint="alarm"
          text={`The time to leave has already passed.${lateMin ? ` You are ${lateMin} min late.` : ''}`}
        />
      )}
      {suggestedBufferMin !== null && lateMin === null && (
        <ActionButton
          label={`Use a ${suggestedBufferMin} min buffer for delays`}
          weight="second"
          onPress={() => onTakeBuffer(suggestedBufferMin)}
        />
      )}
    </Paper>
  );
}

export function OutlookCard({
  outlook,
  ...rest
}: OutlookCardProps<TripOutlook>) {
  if (outlook.kind === 'ready')
    return <ReadyOutlook outlook={outlook} {...rest} />;
  return (
    <Paper>
      <Words color={hue.softInk}>
        {outlook.kind === 'failed'
          ? `${driveFailureText(outlook.failure)}. You can still save, and enter the minutes yourself.`
          : WAITING_TEXTS[outlook.for]}
      </Words>
    </Paper>
  );
}
