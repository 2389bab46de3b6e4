import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModerationLogEntry } from '@/api/generated';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { buildPostPath } from '@/features/post/postTypes';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { actionIcons, isSanction } from './decisions';
import { useReasonText } from './reasons';

export const LogEntryCard = memo(function LogEntryCard({
  entry,
}: {
  entry: ModerationLogEntry;
}): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const language = useLanguage();
  const { action, post, moderator, member } = entry;
  const reason = useReasonText(entry.reason);
  const names = {
    moderator: moderator?.displayName ?? t('common:formerMember'),
    member: member?.displayName ?? t('common:formerMember'),
  };
  return (
    <Card flexDirection="row" alignItems="center" gap={12} padding={14}>
      <IconTile icon={actionIcons[action]} tone={isSanction(action) ? 'danger' : 'success'} />
      <Column flex={1}>
        <Text weight="semibold">{t(`actions.${action}.log`, names)}</Text>
        {post && (
          <Text variant="caption" numberOfLines={2}>
            {post.title}
          </Text>
        )}
        <Text variant="caption" color="textMuted">
          {[formatAge(entry.createdAt, language), reason].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      {post && (
        <IconButton
          icon="chevron-right"
          color="textMuted"
          marginRight={-12}
          label={t('queue.openPost')}
          onPress={() => router.push(buildPostPath(post))}
        />
      )}
    </Card>
  );
});
