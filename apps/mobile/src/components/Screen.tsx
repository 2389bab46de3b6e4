import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme/tokens';
import { useThemeName } from '@/theme/useColors';

import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Screens lower in the stack stay mounted, so only the focused one may set the status bar. */
export function FocusedStatusBar({ isOverDark }: { isOverDark?: boolean }): ReactNode {
  const isDarkTheme = useThemeName() === 'dark';
  return useIsFocused() ? <StatusBar style={isOverDark || isDarkTheme ? 'light' : 'dark'} /> : null;
}

interface ScreenProps {
  title: string;
  /** Shown in place of the title, such as a search field. */
  titleControl?: ReactNode;
  backIcon?: 'arrow-left' | 'close';
  /** Controls at the end of the top bar. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen outside the tabs: a plain top bar over the page. */
export function Screen({
  title,
  titleControl,
  backIcon = 'arrow-left',
  actions,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Column flex={1} paddingTop={insets.top} backgroundColor="pageBackground">
      <FocusedStatusBar />
      <Row minHeight={sizes.headerHeight} paddingHorizontal={4}>
        <IconButton
          icon={backIcon}
          label={backIcon === 'close' ? t('actions.close') : t('actions.back')}
          onPress={navigateBack}
        />
        {titleControl ? (
          <Column flex={1} paddingRight={12} paddingVertical={6}>
            {titleControl}
          </Column>
        ) : (
          <Text
            variant="cardTitle"
            role="heading"
            numberOfLines={1}
            flex={1}
            minWidth={48}
            marginLeft={4}
          >
            {title}
          </Text>
        )}
        {actions}
      </Row>
      {children}
    </Column>
  );
}
