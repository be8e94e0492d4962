import { useMirror } from '../../../store';
import type { RouteProps } from '../../routes';
import { DiscardQuestion, ReplaceQuestion } from '../components/FormQuestions';
import { PasteReview } from '../components/PasteReview';
import { entriesFor, problemText } from '../formFeedback';
import { useLeaving } from '../hooks/useLeaving';
import { useOutlook } from '../hooks/useOutlook';
import { usePasting } from '../hooks/usePasting';
import { useSaving } from '../hooks/useSaving';
import { useTripDraft } from '../hooks/useTripDraft';
import { PermissionPageView } from './PermissionPage.view';
import { TripFormView } from './TripForm.view';

export function TripForm({ navigation, route }: RouteProps<'TripForm'>) {
  const regional = useMirror('regional');
  const isLocationDenied = useMirror('permissionStatus')?.location === 'denied';
  const draft = useTripDraft(route.params);
  const outlook = useOutlook(draft.request);
  const pasting = usePasting();
  const { isBusy, last, dismiss, save, replace, askThenSave } = useSaving(
    draft.request,
  );
  const outcome = last?.outcome;
  const isSaved = outcome?.kind === 'saved';
  const leaving = useLeaving({
    navigation,
    isSaved,
    isChanged: draft.isChanged,
    isSaving: isBusy,
  });
  const discardQuestion = leaving && (
    <DiscardQuestion onYes={leaving.onDiscard} onNo={leaving.onStay} />
  );

  // In place of the form and not on top of it, so that nothing typed is lost.
  if (outcome?.kind === 'needsPermission') {
    const { step } = outcome;
    return (
      <>
        <PermissionPageView
          step={step}
          isBusy={isBusy}
          onContinue={() => askThenSave(step)}
          onBack={dismiss}
        />
        {discardQuestion}
      </>
    );
  }

  return (
    <TripFormView
      isEditing={draft.request.editsTripId !== undefined}
      entries={entriesFor(draft, last, outlook, isLocationDenied)}
      outlook={outlook}
      regional={regional}
      saving={{
        isBusy: isBusy || isSaved,
        problem: problemText(outcome),
        refusals: isSaved ? 0 : (last?.count ?? 0),
        onSave: save,
      }}
      pasting={pasting}
      onBack={navigation.goBack}
    >
      {outcome?.kind === 'wouldReplace' && (
        <ReplaceQuestion
          runningName={outcome.running.destinationName}
          onYes={() => replace(outcome.running.id)}
          onNo={dismiss}
        />
      )}
      {pasting.pasted && (
        <PasteReview
          pasted={pasting.pasted}
          regional={regional}
          onClose={pasting.close}
          onUse={(address, time) => {
            draft.fillFromPaste(address, time);
            pasting.close();
          }}
        />
      )}
      {discardQuestion}
    </TripFormView>
  );
}
