import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/theme/tokens';

const MIN_WIDTH_WITH_PADDED_TABS = 360;

const tabs = [
  { name: 'index', icon: 'home-variant' },
  { name: 'questions', icon: 'forum' },
  { name: 'listings', icon: 'key' },
  { name: 'classifieds', icon: 'tag' },
  { name: 'events', icon: 'calendar-blank' },
  { name: 'providers', icon: 'briefcase' },
] as const;

/** The tabs share the screen's width, and scroll when large text makes them wider. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < MIN_WIDTH_WITH_PADDED_TABS && fontScale <= 1;
  const selectedName = state.routes[state.index]?.name;
  return (
    <Column
      role="tablist"
      borderBottomWidth={1}
      borderColor="border"
      backgroundColor="cardBackground"
    >
      <ScrollView
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {tabs
          .filter(({ name }) => state.routeNames.includes(name))
          .map(({ name, icon }) => {
            const isSelected = name === selectedName;
            const color = isSelected ? 'questionText' : 'textMuted';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isSelected}
                label={t(`tabs.${name}`)}
                onPress={() => navigation.navigate(name)}
                flexGrow={1}
                alignItems="center"
                justifyContent="center"
                minWidth={sizes.minTouchTarget}
                minHeight={sizes.tabBarHeight}
                paddingHorizontal={isCompact ? 2 : 7}
                paddingVertical={6}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
                <Text variant="overline" weight={isSelected ? 'bold' : 'semibold'} color={color}>
                  {t(`tabs.${name}`)}
                </Text>
                {isSelected && (
                  <Column
                    position="absolute"
                    bottom={0}
                    width={36}
                    height={3}
                    borderRadius="pill"
                    backgroundColor="questionText"
                  />
                )}
              </Touchable>
            );
          })}
      </ScrollView>
    </Column>
  );
}
