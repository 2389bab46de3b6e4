import { Portal } from '@tamagui/portal';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { sizes } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ENTER_DURATION_MS = 180;

const useOpenSheetCount = create(() => 0);

/** The screens behind an open sheet are hidden from screen readers. */
export function useIsSheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetContent({ title, onClose, footer, children }: Omit<SheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, { pointerEvents: 'auto' }]}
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
        <Column
          role="dialog"
          aria-modal
          flexShrink={1}
          paddingBottom={insets.bottom}
          borderTopLeftRadius="sheet"
          borderTopRightRadius="sheet"
          backgroundColor="cardBackground"
        >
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
            <IconButton
              icon="close"
              color="textMuted"
              label={t('actions.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ padding: sizes.pageGutter, paddingTop: 4, gap: 16 }}
          >
            {children}
          </ScrollView>
          {footer ? (
            <Column gap={8} padding={sizes.pageGutter} paddingTop={8}>
              {footer}
            </Column>
          ) : null}
        </Column>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A bottom sheet. Its content is mounted at the app's root, only while it is open, and receives new
 * props one render late: keep the text of an input in a component inside the sheet or in a form field.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  const isScreenFocused = useIsFocused();
  if (!isOpen || !isScreenFocused) {
    return null;
  }
  return (
    <Portal>
      <SheetContent {...props} />
    </Portal>
  );
}
