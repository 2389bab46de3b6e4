import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigation';
import { OfflineBar } from '@/components/OfflineBar';
import { Column } from '@/components/Stack';
import { FormScrollView } from '@/forms/FormScrollView';
import type { FormStatus } from '@/forms/useApiForm';
import { sizes } from '@/theme/tokens';

/** The sky of coast.svg, which continues behind the status bar in both themes. */
const SKY_COLOR = '#FBE3B8';
const MIN_HERO_HEIGHT = 84;
const MAX_HERO_HEIGHT = 220;
/** The hero takes the height that the form leaves. */
const FORM_HEIGHT = 620;
/** Pixels under the focused field for the submit button. */
const KEYBOARD_CLEARANCE = 180;

interface AuthLayoutProps {
  backIcon: 'close' | 'arrow-left';
  status: FormStatus;
  children: ReactNode;
}

/** A short form under the coast illustration. */
export function AuthLayout({ backIcon, status, children }: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const availableHeight = useWindowDimensions().height - insets.top - FORM_HEIGHT;
  const heroHeight = Math.min(Math.max(availableHeight, MIN_HERO_HEIGHT), MAX_HERO_HEIGHT);
  return (
    <Column flex={1} backgroundColor="pageBackground">
      {isFocused && <StatusBar style="dark" />}
      <Column height={insets.top} backgroundColor={SKY_COLOR} />
      <OfflineBar />
      <FormScrollView failureCount={status.failureCount} bottomOffset={KEYBOARD_CLEARANCE}>
        <Column>
          <Image
            source={require('../../../assets/illustrations/coast.svg')}
            alt=""
            style={{ width: '100%', height: heroHeight }}
          />
          <IconButton
            isFloating
            icon={backIcon}
            label={backIcon === 'close' ? t('actions.close') : t('actions.back')}
            onPress={navigateBack}
            position="absolute"
            top={8}
            left={12}
          />
        </Column>
        <Column gap={14} padding={sizes.pageGutter} paddingBottom={insets.bottom + 16}>
          {children}
        </Column>
      </FormScrollView>
    </Column>
  );
}
