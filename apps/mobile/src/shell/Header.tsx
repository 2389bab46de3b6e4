import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { showOptionSheet } from '@/components/ActionSheet';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { FocusedStatusBar } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { NotificationBell } from '@/features/notification/NotificationBell';
import { useCityOptions } from '@/features/post/options';
import { SearchButton } from '@/features/search/SearchButton';
import { usePreferences } from '@/session/preferences';
import { useCurrentUser } from '@/session/store';
import { sizes } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

// On a narrower screen, the icon or the logo is hidden so that the longest city name fits.
const MIN_WIDTH_WITH_CITY_ICON = 380;
const MIN_WIDTH_WITH_LOGO = 360;

function WavePattern(): ReactNode {
  const colors = useColors();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <Defs>
        <Pattern id="waves" width={48} height={16} patternUnits="userSpaceOnUse">
          <Path
            d="M0 8q12-9 24 0t24 0"
            fill="none"
            stroke={colors.onHeader}
            strokeOpacity={0.08}
            strokeWidth={1.5}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#waves)" />
    </Svg>
  );
}

function CitySelector({ showsIcon }: { showsIcon: boolean }): ReactNode {
  const { t } = useTranslation();
  const selectedCity = usePreferences((state) => state.city);
  const options = useCityOptions();
  const cityName = t(`cities.${selectedCity}`);
  return (
    <Touchable
      label={t('header.city', { city: cityName })}
      onPress={() =>
        showOptionSheet({
          title: t('header.chooseCity'),
          options,
          value: selectedCity,
          onChange: (city) => usePreferences.setState({ city }),
        })
      }
      hitSlop={6}
      flexDirection="row"
      alignItems="center"
      flexShrink={1}
      gap={4}
      minHeight={36}
      paddingLeft={showsIcon ? 8 : 12}
      paddingRight={6}
      borderRadius="pill"
      backgroundColor="headerControl"
    >
      {showsIcon && <Icon name="map-marker" size={18} color="accent" />}
      <Text weight="bold" color="onHeader" numberOfLines={1} flexShrink={1}>
        {cityName}
      </Text>
      <Icon name="chevron-down" size={18} color="onHeader" />
    </Touchable>
  );
}

export function Header(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  return (
    <Column backgroundColor="headerBackground">
      <FocusedStatusBar isOverDark />
      <WavePattern />
      <Row
        minHeight={sizes.headerHeight}
        marginTop={insets.top}
        paddingLeft={sizes.pageGutter}
        paddingRight={8}
      >
        <Row flex={1} gap={8}>
          {scaledWidth >= MIN_WIDTH_WITH_LOGO && (
            <Image
              source={require('../../assets/logo.svg')}
              alt={t('appName')}
              style={{ width: 36, height: 36 }}
            />
          )}
          <CitySelector showsIcon={scaledWidth >= MIN_WIDTH_WITH_CITY_ICON} />
        </Row>
        <SearchButton />
        <NotificationBell />
        <Touchable
          label={t('header.profile')}
          onPress={() => router.push('/profile')}
          width={sizes.minTouchTarget}
          height={sizes.minTouchTarget}
          alignItems="center"
          justifyContent="center"
        >
          <Avatar name={user?.displayName} size={34} />
        </Touchable>
      </Row>
    </Column>
  );
}
