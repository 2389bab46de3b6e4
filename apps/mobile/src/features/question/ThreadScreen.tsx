import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordLoader } from '@/components/RecordLoader';
import { Screen } from '@/components/Screen';

import { AnswerList } from './AnswerList';
import { useQuestion } from './queries';
import { QuestionActions } from './QuestionActions';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeader } from './ThreadHeader';
import { useLiveThread } from './useLiveThread';

export function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuestion(id);
  const isLive = useLiveThread(id);
  const [postedAnswerId, setPostedAnswerId] = useState<string>();
  const title = t('postTypes.question');
  return (
    <RecordLoader title={title} query={query}>
      {(question) => (
        <Screen key={id} title={title} actions={<QuestionActions question={question} />}>
          <AnswerList
            question={question}
            header={<ThreadHeader question={question} isLive={isLive} />}
            postedAnswerId={postedAnswerId}
          />
          <ThreadFooter
            question={question}
            postedAnswerId={postedAnswerId}
            onPosted={setPostedAnswerId}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}
