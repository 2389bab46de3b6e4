import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardEvents } from 'react-native-keyboard-controller';
import Animated, {
  FadeInDown,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { sizes } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAndroidBack } from './useAndroidBack';
import { useScrollIntoView } from './useScrollIntoView';

const ENTER_DURATION_MS = 180;
const DRAG_THRESHOLD = 10;
const DISMISS_DISTANCE = 80;
const INPUT_LABEL_CLEARANCE = 40;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

interface SheetHeaderProps extends Pick<SheetProps, 'title' | 'onClose'> {
  dragOffset: SharedValue<number>;
}

function SheetHeader({ title, onClose, dragOffset }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const drag = Gesture.Pan()
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0));
      }
    });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>
        <Column
          alignSelf="center"
          width={40}
          height={4}
          marginTop={8}
          borderRadius="pill"
          backgroundColor="border"
        />
        <Row paddingLeft={sizes.pageGutter} paddingRight={4}>
          <Text variant="price" role="heading" flex={1} paddingVertical={8}>
            {title}
          </Text>
          <IconButton icon="close" color="textMuted" label={t('actions.close')} onPress={onClose} />
        </Row>
      </View>
    </GestureDetector>
  );
}

/** The keyboard shrinks the body, so the focused input is scrolled to its top. */
function SheetBody({ children }: { children: ReactNode }): ReactNode {
  const { scrollViewRef, contentRef, scrollIntoView } = useScrollIntoView<ScrollView>();
  const scrollToFocusedInput = useEffectEvent(() => {
    const input = TextInput.State.currentlyFocusedInput();
    if (input) void scrollIntoView([input], INPUT_LABEL_CLEARANCE);
  });

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} style={{ padding: sizes.pageGutter, paddingTop: 4, gap: 16 }}>
        {children}
      </View>
    </ScrollView>
  );
}

/** A bottom sheet that fills its parent. `showSheet` and `showCustomSheet` mount it at the root. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  useAndroidBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the panel has as padding.
      keyboardVerticalOffset={-insets.bottom}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {/* The scrim is a sibling of the panel; as its parent, VoiceOver would read both as one button. */}
      <Column position="absolute" inset={0} backgroundColor="scrim" onPress={onClose} aria-hidden />
      <Animated.View
        entering={FadeInDown.duration(ENTER_DURATION_MS)}
        style={{
          marginTop: 'auto',
          flexShrink: 1,
          paddingTop: insets.top + 24,
          pointerEvents: 'box-none',
        }}
      >
        <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
          <Column
            role="dialog"
            aria-modal
            flexShrink={1}
            paddingBottom={insets.bottom}
            borderTopLeftRadius="sheet"
            borderTopRightRadius="sheet"
            backgroundColor="cardBackground"
          >
            <SheetHeader title={title} onClose={onClose} dragOffset={dragOffset} />
            <SheetBody>{children}</SheetBody>
            {footer ? (
              <Column gap={8} padding={sizes.pageGutter} paddingTop={8}>
                {footer}
              </Column>
            ) : null}
          </Column>
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
