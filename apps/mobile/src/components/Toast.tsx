import { Toast, toast, type ToastT, useToasts } from '@tamagui/toast';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows, sizes } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** One ID for every toast, so that a new message replaces the last. */
const TOAST_ID = 'message';
const TOAST_DURATION_MS = 4_000;
/** Clears a footer or the create button. */
const TOAST_BOTTOM_OFFSET = 92;

export function showToast(message: string, icon: IconName = 'check-circle-outline'): void {
  toast(message, { id: TOAST_ID, icon: <Icon name={icon} color="onInverse" /> });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ item }: { item: ToastT }): ReactNode {
  useEffect(() => {
    const timer = setTimeout(() => toast.dismiss(item.id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [item]);
  return (
    <Row
      role="alert"
      gap={10}
      padding={14}
      borderRadius="control"
      backgroundColor="inverseBackground"
      boxShadow={shadows.floating}
    >
      {item.icon}
      <Text color="onInverse" flex={1}>
        {String(item.title)}
      </Text>
    </Row>
  );
}

function ToastViewport(): ReactNode {
  const insets = useSafeAreaInsets();
  const item = useToasts().toasts.find((candidate) => !candidate.delete);
  if (!item) {
    return null;
  }
  return (
    <KeyboardStickyView
      style={{
        position: 'absolute',
        left: sizes.pageGutter,
        right: sizes.pageGutter,
        bottom: insets.bottom + TOAST_BOTTOM_OFFSET,
        pointerEvents: 'none',
      }}
    >
      <ToastMessage item={item} />
    </KeyboardStickyView>
  );
}

/** Draws the toast itself, since `Toast.Viewport` stays under the keyboard. */
export function ToastHost(): ReactNode {
  return (
    <Toast>
      <ToastViewport />
    </Toast>
  );
}
