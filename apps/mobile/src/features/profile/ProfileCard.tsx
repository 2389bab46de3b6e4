import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatMonth } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';
import { openSignIn } from '@/session/requireAccount';

function ArrivalLabel({ arrivalMonth }: { arrivalMonth: string }): ReactNode {
  const { t } = useTranslation('profile');
  const language = useLanguage();
  const date = parseISO(arrivalMonth);
  const month = formatMonth(date, language);
  return (
    <IconLabel
      icon="airplane-landing"
      label={t(isFuture(date) ? 'summary.arriving' : 'summary.arrived', { month })}
    />
  );
}

export function MemberCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  return (
    <Card padding={14} gap={12}>
      <Row gap={14}>
        <Avatar name={user.displayName} size={64} />
        <Column flex={1}>
          <Text variant="detailTitle" role="heading">
            {user.displayName ?? t('summary.noName')}
          </Text>
          <Text color="textMuted" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
      </Row>
      <Row columnGap={12} rowGap={8} flexWrap="wrap">
        {user.role === 'moderator' && (
          <Badge tone="event" icon="shield-check" label={t('summary.moderator')} />
        )}
        {user.isResident && <Badge tone="guide" icon="home-heart" label={t('summary.resident')} />}
        <IconLabel icon="map-marker-outline" label={t(`common:cities.${user.homeCity}`)} />
        {user.arrivalMonth ? <ArrivalLabel arrivalMonth={user.arrivalMonth} /> : null}
      </Row>
      <Button
        isCompact
        variant="secondary"
        icon="pencil-outline"
        label={user.isProfileComplete ? t('summary.edit') : t('common:actions.setUpProfile')}
        onPress={() => router.push('/profile/edit')}
      />
    </Card>
  );
}

export function VisitorCard(): ReactNode {
  const { t } = useTranslation('profile');
  return (
    <Card>
      <Image
        source={require('../../../assets/illustrations/coast.svg')}
        alt=""
        style={{ width: '100%', height: 120 }}
      />
      <Column padding={14} gap={4}>
        <Text variant="detailTitle" role="heading">
          {t('visitor.title')}
        </Text>
        <Text color="textMuted">{t('visitor.message')}</Text>
        <Button
          label={t('visitor.signIn')}
          onPress={() => openSignIn('continue', () => router.dismissTo('/'))}
          marginTop={10}
        />
      </Column>
    </Card>
  );
}
