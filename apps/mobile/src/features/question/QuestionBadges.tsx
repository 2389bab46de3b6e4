import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question, QuestionStatus } from '@/api/generated';
import { Badge, type BadgeProps } from '@/components/Badge';
import { Row } from '@/components/Stack';

const badgesByStatus: Record<QuestionStatus, Omit<BadgeProps, 'label'>> = {
  open: { tone: 'news' },
  answered: { tone: 'success', icon: 'check-circle' },
  closed: { tone: 'news', icon: 'lock-outline' },
  hidden: { tone: 'danger', icon: 'eye-off-outline' },
};

export function QuestionBadges({
  question,
}: {
  question: Pick<Question, 'topic' | 'status'>;
}): ReactNode {
  const { t } = useTranslation(['question', 'common']);
  return (
    <Row gap={6} flexWrap="wrap" flexShrink={1}>
      <Badge tone="question" label={t(`common:topics.${question.topic}`)} />
      <Badge {...badgesByStatus[question.status]} label={t(`statuses.${question.status}`)} />
    </Row>
  );
}
