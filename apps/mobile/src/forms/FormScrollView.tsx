import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useScrollIntoView } from '@/components/useScrollIntoView';
import { sizes } from '@/theme/tokens';

import { InvalidFieldsContext } from './invalidFields';

interface FormScrollViewProps {
  /** From `FormStatus`. Each increase scrolls to the topmost field that shows an error. */
  failureCount: number;
  /** The distance in pixels between the focused field and the keyboard. */
  bottomOffset: number;
  contentStyle?: ViewStyle;
  children: ReactNode;
}

/** Keeps the focused field above the keyboard, and scrolls to the first error of a submission. */
export function FormScrollView({
  failureCount,
  bottomOffset,
  contentStyle,
  children,
}: FormScrollViewProps): ReactNode {
  const [invalidFields] = useState(() => new Set<View>());
  const { scrollViewRef, contentRef, scrollIntoView } =
    useScrollIntoView<KeyboardAwareScrollViewRef>();
  const scrollToFirstError = useEffectEvent(() =>
    scrollIntoView([...invalidFields], sizes.pageGutter),
  );

  useEffect(() => {
    if (failureCount > 0) void scrollToFirstError();
  }, [failureCount]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      style={{ flex: 1 }}
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} style={contentStyle}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
