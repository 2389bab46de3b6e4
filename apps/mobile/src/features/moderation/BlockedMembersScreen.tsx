import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type BlockedMember, listBlockedMembers, unblockMember } from '@/api/generated';
import { listBlockedMembersQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { usePagedQuery } from '@/api/usePagedQuery';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

function BlockedMemberCard({ member }: { member: BlockedMember }): ReactNode {
  const { t } = useTranslation('moderation');
  const language = useLanguage();
  const unblock = useApiMutation({ mutationFn: () => unblockMember({ path: { id: member.id } }) });
  return (
    <Card flexDirection="row" flexWrap="wrap" alignItems="center" gap={12} padding={14}>
      <Avatar name={member.displayName} size={40} />
      <Column flex={1} minWidth={100}>
        <Text variant="cardTitle">{member.displayName}</Text>
        <Text variant="caption" color="textMuted">
          {t('blocked.since', { date: formatDate(member.blockedAt, language) })}
        </Text>
      </Column>
      <Button
        isCompact
        variant="secondary"
        label={t('blocked.unblock')}
        isLoading={unblock.isPending}
        onPress={unblock.mutate}
      />
    </Card>
  );
}

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const query = usePagedQuery({
    queryKey: listBlockedMembersQueryKey(),
    fetchPage: (cursor, signal) => listBlockedMembers({ query: { cursor }, signal }),
  });
  return (
    <Screen title={t('blocked.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <BlockedMemberCard key={item.id} member={item} />}
        emptyState={{
          icon: 'account-heart-outline',
          title: t('blocked.emptyTitle'),
          message: t('blocked.emptyMessage'),
        }}
      />
    </Screen>
  );
}
