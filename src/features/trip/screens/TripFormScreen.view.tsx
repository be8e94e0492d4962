import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppButton,
  Banner,
  Screen,
  ScreenHeader,
  Surface,
} from '../../../components/ui';
import type { Regional } from '../../../core/model';
import { useIsTextLarge } from '../../../theme';
import {
  MinutesInput,
  type MinutesInputState,
} from '../../shared/MinutesInput';
import {
  DeadlineField,
  type DeadlineInputState,
} from '../components/DeadlineField';
import { TripPreviewCard } from '../components/TripPreviewCard';
import { PlaceField, type PlaceInputState } from '../components/PlaceField';
import type { TripPreview } from '../tripPreview';
import { styles } from './TripFormScreen.styles';

export interface TripFormFields {
  destination: PlaceInputState;
  /** Only when the phone cannot say where it is. */
  origin?: PlaceInputState;
  deadline: DeadlineInputState;
  buffer: MinutesInputState;
  warning: MinutesInputState;
  /** Only when Maps gives no drive time. */
  manualDrive?: MinutesInputState;
}

interface TripFormViewProps {
  isEditing: boolean;
  fields: TripFormFields;
  preview: TripPreview;
  regional: Regional;
  saving: {
    isBusy: boolean;
    error?: string;
    failedAttempts: number;
    onSave(): void;
  };
  paste: { isBusy: boolean; error?: string; onPaste(): void };
  onBack(): void;
  /** A sheet over the form. */
  children?: ReactNode;
}

export function TripFormView(props: TripFormViewProps) {
  const {
    isEditing,
    fields,
    preview,
    regional,
    saving,
    paste,
    onBack,
    children,
  } = props;
  const isStacked = useIsTextLarge();
  const half = !isStacked && styles.half;
  const isFailureShownAbove = preview.kind === 'failed' && fields.manualDrive;

  return (
    <Screen
      header={
        <ScreenHeader
          title={isEditing ? 'Edit trip' : 'New trip'}
          onBack={onBack}
        />
      }
      footer={
        <AppButton
          label="Save"
          isBusy={saving.isBusy}
          onPress={saving.onSave}
        />
      }
      scrollToTopKey={saving.failedAttempts}
    >
      {!!saving.error && <Banner variant="error" text={saving.error} />}
      <Surface>
        {fields.manualDrive && (
          <MinutesInput
            field="manualDriveMin"
            label="Drive time (min)"
            input={fields.manualDrive}
          />
        )}
        {fields.origin && (
          <PlaceField label="Starting from" input={fields.origin} />
        )}
        <PlaceField label="Destination" input={fields.destination} />
        <DeadlineField input={fields.deadline} regional={regional} />
        <View style={isStacked ? styles.stacked : styles.sideBySide}>
          <View style={half}>
            <MinutesInput
              field="bufferMin"
              label="Parking buffer (min)"
              input={fields.buffer}
            />
          </View>
          <View style={half}>
            <MinutesInput
              field="warningMin"
              label="Warning (min)"
              input={fields.warning}
            />
          </View>
        </View>
      </Surface>
      {!isFailureShownAbove && (
        <TripPreviewCard
          preview={preview}
          regional={regional}
          onApplyBuffer={minutes => fields.buffer.onChange(String(minutes))}
        />
      )}
      {!isEditing && (
        <AppButton
          label="Paste confirmation"
          icon="paste"
          variant="tertiary"
          isBusy={paste.isBusy}
          onPress={paste.onPaste}
        />
      )}
      {!!paste.error && <Banner variant="warning" text={paste.error} />}
      {children}
    </Screen>
  );
}
