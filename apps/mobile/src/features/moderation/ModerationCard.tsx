import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberHistory, ModerationItem, Report } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Column, Divider, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { PostSummaryCard } from '@/features/post/PostSummaryCard';
import { formatAge, formatDate } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { isSanction, listDecisions } from './decisions';
import { openDecisionSheet } from './DecisionSheet';
import { useReasonOptions } from './reasons';

function ReportDetails({ reports }: { reports: Report[] }): ReactNode {
  const reasonCounts = useReasonOptions().map(({ value, label }) => ({
    label,
    count: reports.filter((report) => report.reason === value).length,
  }));
  return (
    <Column gap={8}>
      <Row gap={6} flexWrap="wrap">
        {reasonCounts
          .filter(({ count }) => count > 0)
          .map(({ label, count }) => (
            <Badge key={label} tone="guide" icon="flag" label={`${label} · ${count}`} />
          ))}
      </Row>
      {reports.map(({ id, note }) =>
        note ? <IconLabel key={id} icon="comment-quote-outline" label={note} /> : null,
      )}
    </Column>
  );
}

function MemberSummary({ member }: { member: MemberHistory }): ReactNode {
  const { t } = useTranslation('moderation');
  const language = useLanguage();
  const facts = [
    t('history.joined', { date: formatDate(member.createdAt, language) }),
    t('history.posts', { count: member.postCount }),
  ];
  const incidents = [
    member.reportedCount > 0 && t('history.reported', { count: member.reportedCount }),
    member.hiddenCount > 0 && t('history.hidden', { count: member.hiddenCount }),
  ].filter(Boolean);
  return (
    <Row gap={10}>
      <Avatar name={member.displayName} size={36} />
      <Column flex={1}>
        <Row gap={8} flexWrap="wrap">
          <Text weight="bold" flexShrink={1}>
            {member.displayName}
          </Text>
          {member.banned && <Badge tone="danger" label={t('history.banned')} />}
        </Row>
        <Text variant="caption" color="textMuted">
          {facts.join(' · ')}
        </Text>
        {incidents.length > 0 && (
          <Text variant="caption" weight="semibold" color="dangerText">
            {incidents.join(' · ')}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export const ModerationCard = memo(function ModerationCard({
  item,
}: {
  item: ModerationItem;
}): ReactNode {
  const { t } = useTranslation(['moderation', 'common']);
  const language = useLanguage();
  const { targetType, post, member, reports, isAutoHidden } = item;
  const typeLabel = targetType === 'user' ? t('queue.member') : t(`common:postTypes.${targetType}`);
  return (
    <Card>
      <Column gap={12} padding={14}>
        <Row gap={8} flexWrap="wrap">
          <Text variant="cardTitle">
            {reports.length > 0 ? t('queue.reportCount', { count: reports.length }) : typeLabel}
          </Text>
          {isAutoHidden && <Badge tone="danger" icon="eye-off" label={t('queue.autoHidden')} />}
          <Text variant="caption" color="textMuted" marginLeft="auto">
            {formatAge(item.createdAt, language)}
          </Text>
        </Row>
        {post && <PostSummaryCard summary={post} showsExcerpt />}
        {!post && targetType !== 'user' && (
          <IconLabel icon="delete-outline" label={t('queue.removed', { type: typeLabel })} />
        )}
        {reports.length > 0 && <ReportDetails reports={reports} />}
        {member && <MemberSummary member={member} />}
      </Column>
      <Divider />
      <Row gap={8} padding={12} flexWrap="wrap">
        {listDecisions(item).map((decision) => (
          <Button
            key={decision.action}
            isCompact
            flexGrow={1}
            paddingHorizontal={10}
            variant={isSanction(decision.action) ? 'danger' : 'secondary'}
            label={
              isAutoHidden && decision.action === 'hide'
                ? t('queue.keepHidden')
                : t(`actions.${decision.action}.label`)
            }
            onPress={() => openDecisionSheet(decision)}
          />
        ))}
      </Row>
    </Card>
  );
});
