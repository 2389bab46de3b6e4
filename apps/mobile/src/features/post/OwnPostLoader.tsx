import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Author } from '@/api/generated';
import { navigateBack } from '@/components/navigation';
import { RecordLoader } from '@/components/RecordLoader';
import { Screen } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { useCurrentUser } from '@/session/store';

interface OwnPostLoaderProps<Post> {
  title: string;
  query: UseQueryResult<Post>;
  children(post: Post): ReactNode;
}

/** Loads a post for its edit form, which only its author gets. */
export function OwnPostLoader<Post extends { author: Author }>({
  title,
  query,
  children,
}: OwnPostLoaderProps<Post>): ReactNode {
  const { t } = useTranslation();
  const userId = useCurrentUser()?.id;
  return (
    <RecordLoader title={title} query={query} skeletonShape="form">
      {(post) =>
        post.author?.id === userId ? (
          children(post)
        ) : (
          <Screen title={title}>
            <StateMessage
              icon="lock-outline"
              tone="news"
              title={t('states.authorOnlyTitle')}
              action={{ label: t('actions.back'), variant: 'secondary', onPress: navigateBack }}
            />
          </Screen>
        )
      }
    </RecordLoader>
  );
}
