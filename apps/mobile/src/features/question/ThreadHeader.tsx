import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/api/connectivity';
import type { Question } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Stack';
import { SectionHeading, Text } from '@/components/Text';
import { GlossaryText } from '@/features/glossary/GlossaryText';
import { AuthorLine } from '@/features/post/AuthorLine';
import { HiddenBanner } from '@/features/post/HiddenBanner';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { QuestionBadges } from './QuestionBadges';

function ConnectionBadge({ isLive }: { isLive: boolean }): ReactNode {
  const { t } = useTranslation('question');
  if (useIsOffline()) {
    return null;
  }
  return isLive ? (
    <Badge tone="success" icon="circle-medium" label={t('thread.live')} />
  ) : (
    <Badge tone="news" label={t('thread.connecting')} />
  );
}

export function ThreadHeader({
  question,
  isLive,
}: {
  question: Question;
  isLive: boolean;
}): ReactNode {
  const { t } = useTranslation(['question', 'common']);
  const details = [
    t(`common:cities.${question.city}`),
    formatAge(question.createdAt, useLanguage()),
  ];
  const acceptsAnswers = question.status === 'open' || question.status === 'answered';
  return (
    <Column gap={10}>
      <HiddenBanner reason={question.hiddenReason} />
      <QuestionBadges question={question} />
      <Text variant="detailTitle" role="heading" userSelect="text">
        {question.title}
      </Text>
      {question.body ? <GlossaryText text={question.body} userSelect="text" /> : null}
      <AuthorLine
        author={question.author}
        details={question.editedAt ? [...details, t('edited')] : details}
      />
      <Row gap={8} minHeight={22} marginTop={4} justifyContent="space-between">
        <SectionHeading aria-live="polite" flexShrink={1}>
          {question.answerCount > 0
            ? t('answerCount', { count: question.answerCount })
            : t('thread.answers')}
        </SectionHeading>
        {acceptsAnswers && <ConnectionBadge isLive={isLive} />}
      </Row>
    </Column>
  );
}
