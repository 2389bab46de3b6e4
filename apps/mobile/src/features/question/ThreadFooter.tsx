import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Question } from '@/api/generated';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { IconLabel } from '@/components/IconLabel';
import { requireMember } from '@/session/requireAccount';
import { useCurrentUser } from '@/session/store';

import { AnswerComposer } from './AnswerComposer';
import { openAskForm } from './navigation';

interface ThreadFooterProps {
  question: Question;
  postedAnswerId: string | undefined;
  onPosted(answerId: string): void;
}

/** The composer, or the reason why the viewer cannot answer. */
export function ThreadFooter({ question, postedAnswerId, onPosted }: ThreadFooterProps): ReactNode {
  const { t } = useTranslation(['question', 'common']);
  const user = useCurrentUser();

  function renderContent(): ReactNode {
    if (question.status === 'closed') {
      return (
        <>
          <IconLabel icon="lock-outline" label={t('thread.closedMessage')} />
          <Button
            variant="create"
            icon="plus"
            label={t('thread.askFollowUp')}
            onPress={() => openAskForm({ topic: question.topic, title: question.title })}
          />
        </>
      );
    }
    if (user?.banned) {
      return <IconLabel icon="cancel" color="dangerText" label={t('common:errors.banned')} />;
    }
    if (!user?.isProfileComplete) {
      // The composer replaces this button once the viewer is a member.
      return (
        <Button
          icon="reply"
          label={t('composer.placeholder')}
          onPress={() => requireMember('answer', () => undefined)}
        />
      );
    }
    return (
      <AnswerComposer
        key={`${user.id}/${postedAnswerId}`}
        questionId={question.id}
        onPosted={onPosted}
      />
    );
  }

  return question.status === 'hidden' ? null : <Footer>{renderContent()}</Footer>;
}
