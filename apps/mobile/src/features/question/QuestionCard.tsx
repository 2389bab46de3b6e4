import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question } from '@/api/generated';
import { Card } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { AuthorLine } from '@/features/post/AuthorLine';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { QuestionBadges } from './QuestionBadges';

type QuestionSummary = Omit<Question, 'body' | 'acceptedAnswerId' | 'updatedAt'>;

/** A question's summary, which opens its thread. */
export function QuestionRow({ question }: { question: QuestionSummary }): ReactNode {
  const { t } = useTranslation(['question', 'common']);
  const language = useLanguage();
  const answerCountText =
    question.answerCount > 0 ? t('answerCount', { count: question.answerCount }) : t('noAnswers');
  return (
    <Touchable
      label={[question.title, t(`statuses.${question.status}`), answerCountText].join(', ')}
      onPress={() => router.push(`/questions/${question.id}`)}
      gap={8}
      padding={14}
    >
      <Row gap={8} justifyContent="space-between">
        <QuestionBadges question={question} />
        <Text variant="caption" color="textMuted" flexShrink={0}>
          {formatAge(question.createdAt, language)}
        </Text>
      </Row>
      <Text variant="cardTitle">{question.title}</Text>
      <Row gap={8} justifyContent="space-between" flexWrap="wrap">
        <AuthorLine author={question.author} details={[t(`common:cities.${question.city}`)]} />
        <IconLabel icon="message-outline" label={answerCountText} />
      </Row>
    </Touchable>
  );
}

export const QuestionCard = memo(function QuestionCard({
  question,
}: {
  question: Question;
}): ReactNode {
  return (
    <Card>
      <QuestionRow question={question} />
    </Card>
  );
});
