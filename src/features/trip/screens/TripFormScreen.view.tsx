import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  AppButton,
  Banner,
  Fieldset,
  Screen,
  ScreenHeader,
  Surface,
} from '../../../components/ui';
import type { Regional } from '../../../core/model';
import type { TripPreview } from '../../../core/tripPreview';
import { useIsTextLarge } from '../../../theme';
import {
  MinutesInput,
  type MinutesInputState,
} from '../../shared/MinutesInput';
import { AlarmSwitch, type AlarmSwitchProps } from '../../shared/AlarmSwitch';
import {
  DeadlineField,
  type DeadlineInputState,
} from '../components/DeadlineField';
import { PasteButton, type PasteButtonProps } from '../components/PasteButton';
import { TripPreviewCard } from '../components/TripPreviewCard';
import {
  hasPlace,
  PlaceField,
  type PlaceInputState,
} from '../components/PlaceField';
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
  /** Only on an iOS with alarms. */
  alarm?: AlarmSwitchProps;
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
  paste: PasteButtonProps;
  onRequestLocation(): void;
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
    onRequestLocation,
    onBack,
    children,
  } = props;
  const isStacked = useIsTextLarge();
  const half = !isStacked && styles.half;
  const hasDestination = hasPlace(fields.destination);
  const pasteButton = !isEditing && <PasteButton {...paste} />;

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
      scrollToErrorKey={saving.failedAttempts}
    >
      {!!saving.error && <Banner variant="error" text={saving.error} />}
      <Fieldset isDisabled={saving.isBusy}>
        {/* A list of places would push it off screen, and later it would push the preview off. */}
        {!hasDestination && pasteButton}
        <Surface>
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
          {fields.manualDrive && (
            <MinutesInput
              field="manualDriveMin"
              label="Drive time (min)"
              input={fields.manualDrive}
            />
          )}
          {fields.alarm && <AlarmSwitch {...fields.alarm} />}
        </Surface>
        {!fields.manualDrive?.error && (
          <TripPreviewCard
            preview={preview}
            regional={regional}
            onApplyBuffer={minutes => fields.buffer.onChange(String(minutes))}
            onUseAlarm={() => fields.alarm?.onChange(true)}
            onRequestLocation={onRequestLocation}
          />
        )}
        {hasDestination && pasteButton}
      </Fieldset>
      {children}
    </Screen>
  );
}
