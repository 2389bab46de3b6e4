import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { postTypes } from '@/features/post/postTypes';
import { fontSizes, sizes } from '@/theme/tokens';

const TILE_GAP = 8;
/** Keeps pixel rounding from wrapping a row's last tile. */
const ROUNDING_TOLERANCE = 0.25;
/** The width of the longest one-word label, in multiples of the font size. */
const LABEL_WIDTH_EM = 5.5;

const tiles = [
  { name: 'guides', ...postTypes.guide },
  { name: 'questions', ...postTypes.question },
  { name: 'listings', ...postTypes.listing },
  { name: 'providers', ...postTypes.provider },
  { name: 'classifieds', ...postTypes.classified },
  { name: 'events', ...postTypes.event },
  { name: 'news', ...postTypes.news },
  { name: 'emergency', path: '/emergency', icon: 'lifebuoy', tone: 'danger' },
] as const;

/** Four tiles a row, or two when the user's text size would break a label. */
export function SectionTiles(): ReactNode {
  const { t } = useTranslation('home');
  const { width, fontScale } = useWindowDimensions();
  const quarterWidth = (width - 2 * sizes.pageGutter - 3 * TILE_GAP) / 4;
  const maxFontSize = quarterWidth / LABEL_WIDTH_EM / fontScale;
  const hasFourColumns = maxFontSize >= fontSizes.overline;
  const isNarrow = hasFourColumns && maxFontSize < fontSizes.caption;
  const tileWidth = hasFourColumns ? quarterWidth : 2 * quarterWidth + TILE_GAP;
  return (
    <Row flexWrap="wrap" alignItems="stretch" gap={TILE_GAP}>
      {tiles.map(({ name, path, icon, tone }) => (
        <Touchable
          key={name}
          label={t(`tiles.${name}`)}
          onPress={() => router.navigate(path)}
          flexGrow={1}
          minWidth={tileWidth - ROUNDING_TOLERANCE}
          minHeight={64}
          alignItems="center"
          justifyContent="center"
          gap={2}
          paddingVertical={8}
          borderRadius="control"
          backgroundColor={`${tone}Tint`}
        >
          <Icon name={icon} size={24} color={`${tone}Text`} />
          <Text
            variant={isNarrow ? 'overline' : 'caption'}
            weight="bold"
            color={`${tone}Text`}
            textAlign="center"
          >
            {isNarrow && name === 'emergency' ? t('tiles.emergencyShort') : t(`tiles.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
