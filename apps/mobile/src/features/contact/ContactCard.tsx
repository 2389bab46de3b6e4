import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Classified, Listing } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

import { formatPhone } from './phone';

/** The author of a listing or an ad, with their contact details while it is available. */
export function ContactCard({ post }: { post: Classified | Listing }): ReactNode {
  const { t } = useTranslation();
  const { author, city, contactPhone, contactEmail, status } = post;
  const isAvailable = status !== 'sold' && status !== 'rented_sold';
  return (
    <Card flexDirection="row" alignItems="center" gap={12} padding={14}>
      <Avatar name={author?.displayName} size={44} />
      <Column flex={1} gap={4}>
        <Text variant="cardTitle">{author?.displayName ?? t('formerMember')}</Text>
        <Row flexWrap="wrap" columnGap={12} rowGap={2}>
          {city && <IconLabel icon="map-marker-outline" label={t(`cities.${city}`)} />}
          {isAvailable && contactPhone ? (
            <IconLabel icon="phone-outline" label={formatPhone(contactPhone)} />
          ) : null}
          {isAvailable && contactEmail ? (
            <IconLabel icon="email-outline" label={contactEmail} />
          ) : null}
        </Row>
      </Column>
    </Card>
  );
}
