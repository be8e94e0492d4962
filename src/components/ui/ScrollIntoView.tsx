import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';
import { FormScrollContext } from './FormScrollView';

/** Brings a message on screen when it appears. */
export function ScrollIntoView({ children }: { children: ReactNode }) {
  const view = useRef<ViewInstance>(null);
  const { scrollIntoView } = useContext(FormScrollContext);

  useEffect(() => {
    if (view.current) scrollIntoView(view.current);
  }, [scrollIntoView]);

  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
