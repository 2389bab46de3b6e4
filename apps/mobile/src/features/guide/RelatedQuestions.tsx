import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guide, PostSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { DividedRows, SectionCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { buildPostPath, postTypes } from '@/features/post/postTypes';
import { useStatusBadge } from '@/features/post/statusBadge';
import { openAskForm } from '@/features/question/navigation';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

function RelatedQuestionRow({ question }: { question: PostSummary }): ReactNode {
  const age = formatAge(question.createdAt, useLanguage());
  const badge = useStatusBadge(question.status);
  return (
    <ListRow
      label={question.title}
      description={[badge?.label, age].filter(Boolean).join(' · ')}
      onPress={() => router.push(buildPostPath(question))}
    />
  );
}

export function RelatedQuestions({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation('guide');
  return (
    <SectionCard tone="question" icon={postTypes.question.icon} title={t('relatedQuestions')}>
      <DividedRows>
        {guide.relatedQuestions.map((question) => (
          <RelatedQuestionRow key={question.id} question={question} />
        ))}
        <Column gap={10} padding={14}>
          {guide.relatedQuestions.length === 0 && <Text color="textMuted">{t('askPrompt')}</Text>}
          <Button
            isCompact
            variant="secondary"
            icon="comment-question-outline"
            label={t('askAboutThis')}
            onPress={() => openAskForm({ topic: guide.topic })}
          />
        </Column>
      </DividedRows>
    </SectionCard>
  );
}
