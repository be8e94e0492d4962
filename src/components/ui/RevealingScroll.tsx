import {
  createContext,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  type StyleProp,
  View,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { gap } from '../../theme';

/** Scrolls a field to the top, clear of the keyboard and with room for what appears under it. */
export const RevealContext = createContext<(field: ViewInstance) => void>(
  () => {},
);

interface RevealingScrollProps {
  contentStyle?: StyleProp<ViewStyle>;
  /** Each change scrolls back to the top. */
  rewinds?: number;
  children: ReactNode;
}

export function RevealingScroll({
  contentStyle,
  rewinds = 0,
  children,
}: RevealingScrollProps) {
  const scroll = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (rewinds > 0) scroll.current?.scrollTo({ y: 0, animated });
  }, [rewinds, animated]);

  const reveal = useCallback(
    (field: ViewInstance) => {
      if (!content.current) return;
      field.measureLayout(content.current, (_left, top) =>
        scroll.current?.scrollTo({ y: Math.max(0, top - gap.usual), animated }),
      );
    },
    [animated],
  );

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
