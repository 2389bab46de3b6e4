import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guide } from '@/api/generated';
import { Card, DividedRows } from '@/components/Card';
import { CreateButton } from '@/components/CreateButton';
import { DetailLayout } from '@/components/DetailLayout';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SearchField } from '@/components/SearchField';
import { Column } from '@/components/Stack';
import { StateMessage } from '@/components/StateMessage';
import { postTypes } from '@/features/post/postTypes';
import { openAskForm } from '@/features/question/navigation';
import { containsEveryWord } from '@/features/search/textMatching';
import { useIsModerator } from '@/session/store';

import { GuideRow } from './GuideRow';
import { openGuide } from './navigation';
import { useDraftGuides, useGuides } from './queries';

const CREATE_BUTTON_CLEARANCE = 56;

/** Searches on the device, so that it works offline like the guides themselves. */
function filterGuides(guides: Guide[], searchText: string): Guide[] {
  return guides.filter(({ title, summary, steps }) =>
    containsEveryWord(
      [title, summary, ...steps.flatMap((step) => [step.title, step.body])],
      searchText,
    ),
  );
}

function GuideGroup({ title, guides }: { title: string; guides: Guide[] }): ReactNode {
  return (
    <RowGroup title={title} marginTop={4}>
      {guides.map((guide) => (
        <GuideRow key={guide.id} guide={guide} onPress={() => openGuide(guide.id)} />
      ))}
    </RowGroup>
  );
}

function ShortcutCard(): ReactNode {
  const { t } = useTranslation(['guide', 'glossary']);
  return (
    <Card>
      <DividedRows>
        <ListRow
          icon="flag-checkered"
          tone="guide"
          label={t('checklist.title')}
          description={t('checklist.description')}
          onPress={() => router.push('/checklist')}
        />
        <ListRow
          icon="translate"
          label={t('glossary:title')}
          description={t('glossaryDescription')}
          onPress={() => router.push('/glossary')}
        />
      </DividedRows>
    </Card>
  );
}

function GuideList({ guides }: { guides: Guide[] }): ReactNode {
  const { t } = useTranslation(['guide', 'common']);
  const [searchText, setSearchText] = useState('');
  const drafts = filterGuides(useDraftGuides(), searchText);
  const matches = filterGuides(guides, searchText);
  const topics = [...new Set(matches.map((guide) => guide.topic))];
  return (
    <>
      <SearchField placeholder={t('search')} value={searchText} onSearch={setSearchText} />
      {searchText === '' && <ShortcutCard />}
      {drafts.length > 0 && <GuideGroup title={t('drafts')} guides={drafts} />}
      {topics.map((topic) => (
        <GuideGroup
          key={topic}
          title={t(`common:topics.${topic}`)}
          guides={matches.filter((guide) => guide.topic === topic)}
        />
      ))}
      {drafts.length + matches.length === 0 && (
        <StateMessage
          icon={searchText ? 'magnify' : postTypes.guide.icon}
          tone="guide"
          title={searchText ? t('noResultsTitle') : t('emptyTitle')}
          message={t('emptyMessage')}
          action={{
            label: t('askCommunity'),
            variant: 'create',
            icon: 'plus',
            onPress: () => openAskForm({ title: searchText || undefined }),
          }}
        />
      )}
    </>
  );
}

export function GuidesScreen(): ReactNode {
  const { t } = useTranslation('guide');
  const isModerator = useIsModerator();
  const query = useGuides({ refetchOnMount: 'always' });
  return (
    <>
      <DetailLayout title={t('title')} query={query}>
        {(guides) => (
          <>
            <GuideList guides={guides} />
            {isModerator && <Column height={CREATE_BUTTON_CLEARANCE} />}
          </>
        )}
      </DetailLayout>
      {isModerator && (
        <CreateButton label={t('editor.newTitle')} onPress={() => router.push('/guides/new')} />
      )}
    </>
  );
}
