import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RouteProps } from '../../routes';

interface DiscardGuardOptions {
  navigation: RouteProps<'TripForm'>['navigation'];
  isSaved: boolean;
  isDirty: boolean;
  isSaving: boolean;
}

/** Goes Home after a save, and holds any other way out until the user agrees to lose the changes. */
export function useDiscardGuard({
  navigation,
  isSaved,
  isDirty,
  isSaving,
}: DiscardGuardOptions) {
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove((isDirty || isSaving) && !isSaved, ({ data }) => {
    // Leaving now would hide how the save ends.
    if (!isSaving) setPendingAction(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.popTo('Home');
  }, [navigation, isSaved]);

  const close = () => setPendingAction(undefined);
  return (
    pendingAction && {
      onStay: close,
      onDiscard() {
        close();
        navigation.dispatch(pendingAction);
      },
    }
  );
}
