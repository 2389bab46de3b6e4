import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { SearchField } from '@/components/SearchField';
import { Column } from '@/components/Stack';
import { StateMessage } from '@/components/StateMessage';
import { Text } from '@/components/Text';
import { openAskForm } from '@/features/question/navigation';
import { containsEveryWord, foldText } from '@/features/search/textMatching';
import { sizes } from '@/theme/tokens';

import { glossaryTerms } from './terms';

interface Entry {
  name: string;
  definition: string;
}

function getInitial({ name }: Entry): string {
  return foldText(name).charAt(0);
}

function useMatchingEntries(searchText: string): Entry[] {
  const { t } = useTranslation('glossary');
  return glossaryTerms
    .map((term) => ({ ...term, definition: t(`definitions.${term.id}`) }))
    .filter(({ name, spellings = [], definition }) =>
      containsEveryWord([name, ...spellings, definition], searchText),
    );
}

function LetterSection({ letter, entries }: { letter: string; entries: Entry[] }): ReactNode {
  return (
    <RowGroup title={letter} marginTop={0}>
      {entries.map(({ name, definition }) => (
        <Column key={name} accessible gap={2} paddingHorizontal={14} paddingVertical={12}>
          <Text variant="cardTitle">{name}</Text>
          <Text color="textMuted">{definition}</Text>
        </Column>
      ))}
    </RowGroup>
  );
}

export function GlossaryScreen(): ReactNode {
  const { t } = useTranslation('glossary');
  const [searchText, setSearchText] = useState('');
  const entries = useMatchingEntries(searchText);
  const letters = [...new Set(entries.map(getInitial))];

  function askAboutSearchText(): void {
    openAskForm({ topic: 'everyday', title: t('questionTitle', { term: searchText.trim() }) });
  }

  return (
    <Screen title={t('title')}>
      <Column paddingHorizontal={sizes.pageGutter} paddingVertical={4}>
        <SearchField placeholder={t('search')} value={searchText} onSearch={setSearchText} />
      </Column>
      <ScrollPage key={searchText}>
        {searchText === '' && <Text color="textMuted">{t('intro')}</Text>}
        {letters.map((letter) => (
          <LetterSection
            key={letter}
            letter={letter}
            entries={entries.filter((entry) => getInitial(entry) === letter)}
          />
        ))}
        {entries.length === 0 && (
          <StateMessage
            icon="translate"
            title={t('noResultsTitle')}
            message={t('noResultsMessage')}
            action={{
              label: t('ask'),
              variant: 'create',
              icon: 'plus',
              onPress: askAboutSearchText,
            }}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
