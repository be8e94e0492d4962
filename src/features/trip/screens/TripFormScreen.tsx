import { useCommands, useRuntimeState } from '../../../store';
import type { RouteProps } from '../../routes';
import { DiscardSheet, ReplaceTripSheet } from '../components/ConfirmSheets';
import { PasteReviewSheet } from '../components/PasteReviewSheet';
import { SAVE_FAILURE_TEXTS } from '../failureTexts';
import { formFieldsFor } from '../formFields';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useTripPreview } from '../hooks/useTripPreview';
import { usePaste } from '../hooks/usePaste';
import { useSaveTrip } from '../hooks/useSaveTrip';
import { useTripDraft } from '../hooks/useTripDraft';
import { PermissionPage } from './PermissionPage';
import { TripFormView } from './TripFormScreen.view';

export function TripFormScreen({ navigation, route }: RouteProps<'TripForm'>) {
  const regional = useRuntimeState('regional');
  const commands = useCommands();
  const draft = useTripDraft(route.params);
  const preview = useTripPreview(draft.request);
  const paste = usePaste();
  const { isBusy, last, dismiss, save, replace, requestThenSave } = useSaveTrip(
    draft.request,
  );
  const outcome = last?.outcome;
  const isSaved = outcome?.kind === 'saved';
  const discardGuard = useDiscardGuard({
    navigation,
    isSaved,
    isDirty: draft.isDirty,
    isSaving: isBusy || outcome?.kind === 'needsPermission',
  });

  // In place of the form and not on top of it, so that nothing typed is lost.
  if (outcome?.kind === 'needsPermission') {
    const { step } = outcome;
    return (
      <PermissionPage
        step={step}
        isBusy={isBusy}
        onContinue={() => requestThenSave(step)}
      />
    );
  }

  return (
    <TripFormView
      isEditing={draft.request.editsTripId !== undefined}
      fields={formFieldsFor(draft, last)}
      preview={preview}
      regional={regional}
      saving={{
        isBusy: isBusy || isSaved,
        error: outcome && SAVE_FAILURE_TEXTS[outcome.kind],
        failedAttempts: isSaved ? 0 : (last?.count ?? 0),
        onSave: save,
      }}
      paste={paste}
      onRequestLocation={() => commands.requestPermission('whileInUse')}
      onBack={navigation.goBack}
    >
      {outcome?.kind === 'wouldReplace' && (
        <ReplaceTripSheet
          runningName={outcome.running.destinationName}
          onConfirm={() => replace(outcome.running.id)}
          onCancel={dismiss}
        />
      )}
      {paste.pasted && (
        <PasteReviewSheet
          pasted={paste.pasted}
          regional={regional}
          onClose={paste.close}
          onUse={(address, time) => {
            draft.fillFromPaste(address, time);
            paste.close();
          }}
        />
      )}
      {discardGuard && (
        <DiscardSheet
          onConfirm={discardGuard.onDiscard}
          onCancel={discardGuard.onStay}
        />
      )}
    </TripFormView>
  );
}
