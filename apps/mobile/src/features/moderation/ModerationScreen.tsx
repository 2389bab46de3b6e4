import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listBannedMembers,
  listHiddenPosts,
  listModerationLog,
  listModerationQueue,
} from '@/api/generated';
import {
  listBannedMembersQueryKey,
  listHiddenPostsQueryKey,
  listModerationLogQueryKey,
  listModerationQueueQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/usePagedQuery';
import { Chip, ChipRow } from '@/components/Chip';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { sizes } from '@/theme/tokens';

import { LogEntryCard } from './LogEntryCard';
import { ModerationCard } from './ModerationCard';

const sections = ['reported', 'pending', 'hidden', 'banned', 'log'] as const;

const itemLists = {
  reported: {
    icon: 'shield-check-outline',
    buildKey: listModerationQueueQueryKey,
    fetchItems: listModerationQueue,
    filter: { kind: 'reported' },
  },
  pending: {
    icon: 'briefcase-check-outline',
    buildKey: listModerationQueueQueryKey,
    fetchItems: listModerationQueue,
    filter: { kind: 'pending' },
  },
  hidden: {
    icon: 'eye-outline',
    buildKey: listHiddenPostsQueryKey,
    fetchItems: listHiddenPosts,
    filter: {},
  },
  banned: {
    icon: 'account-check-outline',
    buildKey: listBannedMembersQueryKey,
    fetchItems: listBannedMembers,
    filter: {},
  },
} as const;

function ItemList({ section }: { section: keyof typeof itemLists }): ReactNode {
  const { t } = useTranslation('moderation');
  const { icon, buildKey, fetchItems, filter } = itemLists[section];
  const query = usePagedQuery({
    queryKey: buildKey({ query: filter }),
    fetchPage: (cursor, signal) => fetchItems({ query: { ...filter, cursor }, signal }),
  });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ModerationCard item={item} />}
      emptyState={{
        icon,
        tone: 'success',
        title: t(`sections.${section}.emptyTitle`),
        message: t(`sections.${section}.emptyMessage`),
      }}
    />
  );
}

function LogList(): ReactNode {
  const { t } = useTranslation('moderation');
  const query = usePagedQuery({
    queryKey: listModerationLogQueryKey(),
    fetchPage: (cursor, signal) => listModerationLog({ query: { cursor }, signal }),
  });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <LogEntryCard entry={item} />}
      emptyState={{
        icon: 'history',
        tone: 'news',
        title: t('sections.log.emptyTitle'),
        message: t('sections.log.emptyMessage'),
      }}
    />
  );
}

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const [selectedSection, setSelectedSection] = useState<(typeof sections)[number]>('reported');
  return (
    <Screen title={t('title')}>
      <Column paddingHorizontal={sizes.pageGutter} paddingVertical={6}>
        <ChipRow>
          {sections.map((section) => (
            <Chip
              key={section}
              label={t(`sections.${section}.label`)}
              isSelected={section === selectedSection}
              onPress={() => setSelectedSection(section)}
            />
          ))}
        </ChipRow>
      </Column>
      {selectedSection === 'log' ? (
        <LogList />
      ) : (
        <ItemList key={selectedSection} section={selectedSection} />
      )}
    </Screen>
  );
}
