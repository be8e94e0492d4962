import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  NoticeBox,
  PageFrame,
  Paper,
  TitleBar,
} from '../../../components/ui';
import type { Regional } from '../../../core/model';
import { useIsTextLarge } from '../../../theme';
import { type MinutesEntry, MinutesInput } from '../../shared/MinutesInput';
import { type DeadlineEntry, DeadlineField } from '../components/DeadlineField';
import { OutlookCard } from '../components/OutlookCard';
import { type PlaceEntry, PlaceField } from '../components/PlaceField';
import type { TripOutlook } from '../tripOutlook';
import { styles } from './TripForm.styles';

export interface TripEntries {
  destination: PlaceEntry;
  /** Only when the phone cannot say where it is. */
  origin?: PlaceEntry;
  deadline: DeadlineEntry;
  buffer: MinutesEntry;
  warning: MinutesEntry;
  /** Only when Maps gives no drive time. */
  manualDrive?: MinutesEntry;
}

interface TripFormViewProps {
  isEditing: boolean;
  entries: TripEntries;
  outlook: TripOutlook;
  regional: Regional;
  saving: {
    isBusy: boolean;
    problem?: string;
    refusals: number;
    onSave(): void;
  };
  pasting: { isBusy: boolean; problem?: string; onPaste(): void };
  onBack(): void;
  /** A sheet over the form. */
  children?: ReactNode;
}

export function TripFormView(props: TripFormViewProps) {
  const {
    isEditing,
    entries,
    outlook,
    regional,
    saving,
    pasting,
    onBack,
    children,
  } = props;
  const isStacked = useIsTextLarge();
  const half = !isStacked && styles.half;
  const isFailureShownAbove = outlook.kind === 'failed' && entries.manualDrive;

  return (
    <PageFrame
      bar={
        <TitleBar
          title={isEditing ? 'Edit trip' : 'New trip'}
          onBack={onBack}
        />
      }
      footer={
        <ActionButton
          label="Save"
          isBusy={saving.isBusy}
          onPress={saving.onSave}
        />
      }
      rewinds={saving.refusals}
    >
      {!!saving.problem && <NoticeBox tint="alarm" text={saving.problem} />}
      <Paper>
        {entries.manualDrive && (
          <MinutesInput
            field="manualDriveMin"
            label="Drive time (min)"
            entry={entries.manualDrive}
          />
        )}
        {entries.origin && (
          <PlaceField label="Starting from" entry={entries.origin} />
        )}
        <PlaceField label="Destination" entry={entries.destination} />
        <DeadlineField entry={entries.deadline} regional={regional} />
        <View style={isStacked ? styles.stacked : styles.sideBySide}>
          <View style={half}>
            <MinutesInput
              field="bufferMin"
              label="Parking buffer (min)"
              entry={entries.buffer}
            />
          </View>
          <View style={half}>
            <MinutesInput
              field="warningMin"
              label="Warning (min)"
              entry={entries.warning}
            />
          </View>
        </View>
      </Paper>
      {!isFailureShownAbove && (
        <OutlookCard
          outlook={outlook}
          regional={regional}
          onTakeBuffer={minutes => entries.buffer.onChange(String(minutes))}
        />
      )}
      {!isEditing && (
        <ActionButton
          label="Paste confirmation"
          glyph="paste"
          weight="quiet"
          isBusy={pasting.isBusy}
          onPress={pasting.onPaste}
        />
      )}
      {!!pasting.problem && <NoticeBox tint="caution" text={pasting.problem} />}
      {children}
    </PageFrame>
  );
}
