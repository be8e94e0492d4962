import {
  createContext,
  type ReactNode,
  useEffect,
  useMemo,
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

interface FormScroll {
  /** Scrolls a field to the top, clear of the keyboard and with room for what appears under it. */
  scrollIntoView(field: ViewInstance): void;
  /** Counts a field as having an error, until the returned function is called. */
  trackInvalid?(field: ViewInstance): () => void;
}

export const FormScrollContext = createContext<FormScroll>({
  scrollIntoView() {},
});

interface FormScrollViewProps {
  contentStyle?: StyleProp<ViewStyle>;
  /** Each change scrolls to the first field with an error, or else to the top. */
  scrollToErrorKey?: number;
  children: ReactNode;
}

export function FormScrollView({
  contentStyle,
  scrollToErrorKey = 0,
  children,
}: FormScrollViewProps) {
  const scroll = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const animated = !useReducedMotion();

  const form = useMemo(() => {
    const invalid = new Set<ViewInstance>();
    const topOf = (field: ViewInstance) =>
      new Promise<number>(resolve => {
        if (content.current)
          field.measureLayout(content.current, (_left, top) => resolve(top));
      });

    async function scrollToFirst(fields: ViewInstance[]) {
      const tops = await Promise.all(fields.map(topOf));
      const top = tops.length > 0 ? Math.min(...tops) : 0;
      scroll.current?.scrollTo({ y: Math.max(0, top - space.md), animated });
    }

    return {
      scrollIntoView: (field: ViewInstance) => void scrollToFirst([field]),
      scrollToError: () => void scrollToFirst([...invalid]),
      trackInvalid(field: ViewInstance) {
        invalid.add(field);
        return () => void invalid.delete(field);
      },
    };
  }, [animated]);

  useEffect(() => {
    if (scrollToErrorKey > 0) form.scrollToError();
  }, [scrollToErrorKey, form]);

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={contentStyle}>
        <FormScrollContext value={form}>{children}</FormScrollContext>
      </View>
    </ScrollView>
  );
}
