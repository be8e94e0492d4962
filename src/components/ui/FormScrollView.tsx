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
import { space } from '../../theme';

/** Scrolls a field to the top, clear of the keyboard and with room for what appears under it. */
export const ScrollIntoViewContext = createContext<
  (field: ViewInstance) => void
>(() => {});

interface FormScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  /** Each change scrolls back to the top. */
  scrollToTopKey?: number;
  children: ReactNode;
}

export function FormScrollView({
  contentStyle,
  scrollToTopKey = 0,
  children,
}: FormScrollViewProps) {
  const scroll = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const animated = !useReducedMotion();

  useEffect(() => {
    if (scrollToTopKey > 0) scroll.current?.scrollTo({ y: 0, animated });
  }, [scrollToTopKey, animated]);

  const scrollIntoView = useCallback(
    (field: ViewInstance) => {
      if (!content.current) return;
      field.measureLayout(content.current, (_left, top) =>
        scroll.current?.scrollTo({ y: Math.max(0, top - space.md), animated }),
      );
    },
    [animated],
  );

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={contentStyle}>
        <ScrollIntoViewContext value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
