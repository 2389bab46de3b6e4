import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Topic } from '@/api/generated';
import { listQuestionsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { closeSheet, showSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Card, DividedRows } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { FieldFrame, type FormField } from '@/forms/FieldFrame';

import type { LinkedQuestion } from './formValues';

interface QuestionPickerProps {
  /** Its questions are offered until the moderator searches. */
  topic: Topic | undefined;
  excludedIds: string[];
  onSelect(question: LinkedQuestion): void;
}

function QuestionPicker({ topic, excludedIds, onSelect }: QuestionPickerProps): ReactNode {
  const { t } = useTranslation('guide', { keyPrefix: 'editor' });
  const [searchText, setSearchText] = useState('');
  const query = useQuery({
    ...listQuestionsOptions({ query: searchText ? { q: searchText } : { topic } }),
    placeholderData: keepPreviousData,
    meta: { persistence: 'none' },
  });

  function renderResults(): ReactNode {
    if (query.error) return <ErrorState query={query} />;
    if (!query.data) return <Skeleton count={2} />;
    const questions = query.data.items.filter(({ id }) => !excludedIds.includes(id));
    if (questions.length === 0) return <Text color="textMuted">{t('noQuestions')}</Text>;
    return (
      <Card>
        <DividedRows>
          {questions.map(({ id, title }) => (
            <ListRow
              key={id}
              label={title}
              trailing={<Icon name="plus" color="questionText" />}
              onPress={() => onSelect({ id, title })}
            />
          ))}
        </DividedRows>
      </Card>
    );
  }

  return (
    <>
      <SearchField placeholder={t('searchQuestions')} value={searchText} onSearch={setSearchText} />
      {renderResults()}
    </>
  );
}

interface RelatedQuestionsFieldProps {
  field: FormField<LinkedQuestion[]>;
  topic: Topic | undefined;
}

export function RelatedQuestionsField({ field, topic }: RelatedQuestionsFieldProps): ReactNode {
  const { t } = useTranslation('guide');
  const questions = field.state.value;

  function addQuestion(question: LinkedQuestion): void {
    closeSheet();
    field.handleChange([...questions, question]);
  }

  function showPicker(): void {
    showSheet({
      title: t('editor.linkQuestion'),
      content: (
        <QuestionPicker
          topic={topic}
          excludedIds={questions.map(({ id }) => id)}
          onSelect={addQuestion}
        />
      ),
    });
  }

  return (
    <FieldFrame field={field} label={t('relatedQuestions')} isOptional>
      {questions.map((question) => (
        <Card key={question.id} flexDirection="row" alignItems="center" paddingLeft={14}>
          <Text flex={1} paddingVertical={10}>
            {question.title}
          </Text>
          <IconButton
            icon="close"
            color="textMuted"
            label={t('editor.unlinkQuestion', { title: question.title })}
            onPress={() => field.handleChange(questions.filter((other) => other !== question))}
          />
        </Card>
      ))}
      <Button
        variant="secondary"
        icon="link-variant"
        label={t('editor.linkQuestion')}
        onPress={showPicker}
      />
    </FieldFrame>
  );
}
