import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addUpvote, type Answer, removeUpvote } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { Chip } from '@/components/Chip';
import { IconLabel } from '@/components/IconLabel';
import { requireMember } from '@/session/requireAccount';
import { useIsCurrentUser } from '@/session/store';

import { storeUpvote } from './threadCache';

/** It names its answer, because the list may reuse the button for another before the request ends. */
interface Vote {
  target: Answer;
  isUpvoted: boolean;
}

async function sendVote({ target, isUpvoted }: Vote): Promise<void> {
  const request = { path: { id: target.id } };
  await (isUpvoted ? addUpvote(request) : removeUpvote(request));
}

export function UpvoteButton({ answer }: { answer: Answer }): ReactNode {
  const { t } = useTranslation('question');
  const isAuthor = useIsCurrentUser(answer.author);
  const { mutate } = useApiMutation({
    mutationFn: sendVote,
    onMutate: ({ target, isUpvoted }) => {
      void selectionAsync();
      storeUpvote(target, isUpvoted);
    },
    onError: (_, { target, isUpvoted }) => storeUpvote(target, !isUpvoted),
    // Quick toggles must reach the server in order.
    scope: { id: 'upvote' },
    updatesCache: true,
  });

  if (isAuthor || answer.status === 'hidden') {
    return (
      <IconLabel
        icon="arrow-up-bold-outline"
        label={t('answer.upvoteCount', { count: answer.upvotes })}
      />
    );
  }
  return (
    <Chip
      icon={answer.isUpvoted ? 'arrow-up-bold' : 'arrow-up-bold-outline'}
      label={
        answer.upvotes > 0 ? `${t('answer.helpful')} · ${answer.upvotes}` : t('answer.helpful')
      }
      isSelected={Boolean(answer.isUpvoted)}
      onPress={() =>
        requireMember('vote', () => mutate({ target: answer, isUpvoted: !answer.isUpvoted }))
      }
    />
  );
}
