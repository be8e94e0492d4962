import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RouteProps } from '../../routes';

interface Leaving {
  navigation: RouteProps<'TripForm'>['navigation'];
  isSaved: boolean;
  isChanged: boolean;
  isSaving: boolean;
}

/** Goes Home after a save, and holds any other way out until the user agrees to lose the changes. */
export function useLeaving({
  navigation,
  isSaved,
  isChanged,
  isSaving,
}: Leaving) {
  const [held, setHeld] = useState<NavigationAction>();

  usePreventRemove((isChanged || isSaving) && !isSaved, ({ data }) => {
    // Leaving now would hide how the save ends.
    if (!isSaving) setHeld(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.popTo('Home');
  }, [navigation, isSaved]);

  const close = () => setHeld(undefined);
  return (
    held && {
      onStay: close,
      onDiscard() {
        close();
        navigation.dispatch(held);
      },
    }
  );
}
