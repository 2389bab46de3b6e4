import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { sizes } from '@/theme/tokens';

interface FullScreenModalProps {
  onClose(): void;
  /** Centered under the content. */
  controls: ReactNode;
  children: ReactNode;
}

/** The dark frame of the camera and of the photo viewer. */
export function FullScreenModal({ onClose, controls, children }: FullScreenModalProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is another window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <Column
          flex={1}
          paddingTop={insets.top}
          paddingBottom={insets.bottom}
          backgroundColor="photoBackdrop"
        >
          <Row minHeight={sizes.headerHeight} paddingHorizontal={4}>
            <IconButton icon="close" color="onFill" label={t('actions.close')} onPress={onClose} />
          </Row>
          <Column flex={1}>{children}</Column>
          <Row justifyContent="center" gap={16} padding={16} minHeight={80}>
            {controls}
          </Row>
        </Column>
      </GestureHandlerRootView>
    </Modal>
  );
}
