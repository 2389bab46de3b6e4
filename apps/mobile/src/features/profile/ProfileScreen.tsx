import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { OfflineBar } from '@/components/OfflineBar';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { Text } from '@/components/Text';
import { ContactRow, useOperator } from '@/features/legal/operator';
import { useLegalPages } from '@/features/legal/pages';
import { AnswerCounts } from '@/features/question/AnswerCounts';
import { useCurrentUser, useIsModerator } from '@/session/store';

import { AccountGroup } from './AccountGroup';
import { PreferencesGroup } from './PreferencesGroup';
import { MemberCard, VisitorCard } from './ProfileCard';

const activityRows = [
  { name: 'moderation', href: '/moderation', icon: 'shield-check-outline', tone: 'event' },
  { name: 'posts', href: '/profile/posts', icon: 'text-box-outline', tone: 'question' },
  { name: 'saved', href: '/profile/saved', icon: 'bookmark-outline', tone: 'classified' },
  { name: 'alerts', href: '/profile/alerts', icon: 'home-search-outline', tone: 'listing' },
] as const;

function ActivityGroup(): ReactNode {
  const { t } = useTranslation('profile');
  const isModerator = useIsModerator();
  return (
    <RowGroup title={t('groups.activity')}>
      {activityRows
        .filter(({ name }) => isModerator || name !== 'moderation')
        .map(({ name, href, ...row }) => (
          <ListRow
            key={name}
            {...row}
            label={t(`rows.${name}`)}
            onPress={() => router.push(href)}
          />
        ))}
    </RowGroup>
  );
}

function AboutGroup(): ReactNode {
  const { t } = useTranslation('profile');
  const legalPages = useLegalPages();
  const contactEmail = useOperator()?.contactEmail;
  return (
    <RowGroup title={t('groups.about')}>
      {legalPages.map(({ name, icon, title }) => (
        <ListRow
          key={name}
          icon={icon}
          tone="news"
          label={title}
          onPress={() => router.push(`/legal/${name}`)}
        />
      ))}
      {contactEmail ? <ContactRow email={contactEmail} /> : null}
    </RowGroup>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const user = useCurrentUser();
  return (
    <Screen title={t('title')}>
      <OfflineBar />
      <ScrollPage key={user?.id}>
        {user ? <MemberCard user={user} /> : <VisitorCard />}
        {user?.banned && <Banner tone="danger" icon="cancel" message={t('common:errors.banned')} />}
        {user && <AnswerCounts />}
        {user && <ActivityGroup />}
        <PreferencesGroup isSignedIn={user !== null} />
        {user && <AccountGroup user={user} />}
        <AboutGroup />
        <Text variant="caption" color="textMuted" textAlign="center">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollPage>
    </Screen>
  );
}
