import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Classified } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { TouchableCard } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { SectionHeading, Text } from '@/components/Text';
import { Photo } from '@/features/photo/Photo';
import { AuthorLine } from '@/features/post/AuthorLine';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { ClassifiedPrice, usePriceText } from './ClassifiedPrice';
import type { DayGroup } from './dayGroups';
import { categoryIcons } from './options';

interface ClassifiedCardProps {
  ad: Classified;
  /** Set on the first ad of each group. */
  heading?: DayGroup;
}

export const ClassifiedCard = memo(function ClassifiedCard({
  ad,
  heading,
}: ClassifiedCardProps): ReactNode {
  const { t } = useTranslation('classified');
  const language = useLanguage();
  const priceText = usePriceText(ad);
  const details = [t(`conditions.${ad.condition}`), formatAge(ad.createdAt, language)];
  return (
    <Column gap={10}>
      {heading && <SectionHeading marginTop={2}>{t(`dayGroups.${heading}`)}</SectionHeading>}
      <TouchableCard
        label={[ad.title, priceText, ...details].join(', ')}
        onPress={() => router.push(`/classifieds/${ad.id}`)}
        flexDirection="row"
      >
        <Photo
          photoKey={ad.photoKeys[0]}
          size="thumbnail"
          tone="classified"
          icon={categoryIcons[ad.category]}
          width="30%"
        />
        <Column flex={1} gap={7} padding={12}>
          <Row justifyContent="space-between" flexWrap="wrap" columnGap={6} rowGap={2}>
            <Badge tone="classified" label={t(`categories.${ad.category}`)} />
            <ClassifiedPrice ad={ad} variant="price" />
          </Row>
          <Text variant="cardTitle" numberOfLines={2}>
            {ad.title}
          </Text>
          <AuthorLine author={ad.author} details={details} />
        </Column>
      </TouchableCard>
    </Column>
  );
});
