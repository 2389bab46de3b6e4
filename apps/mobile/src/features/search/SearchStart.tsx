import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { DividedRows, SectionCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { OfflineBar } from '@/components/OfflineBar';
import { ScrollPage } from '@/components/ScrollPage';
import { Row } from '@/components/Stack';
import { SectionHeading, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import type { RecentSearches } from './useRecentSearches';

const suggestions = [
  { name: 'cedula', icon: 'card-account-details-outline' },
  { name: 'bank', icon: 'bank-outline' },
  { name: 'residency', icon: 'passport' },
  { name: 'guarantee', icon: 'key-outline' },
  { name: 'health', icon: 'heart-pulse' },
  { name: 'school', icon: 'school-outline' },
] as const;

interface SearchStartProps {
  recentSearches: RecentSearches;
  onSearch(text: string): void;
}

/** What the search screen shows while its field is empty. */
export function SearchStart({ recentSearches, onSearch }: SearchStartProps): ReactNode {
  const { t } = useTranslation('search');
  return (
    <>
      <OfflineBar />
      <ScrollPage keyboardDismissMode="on-drag">
        {recentSearches.texts.length > 0 && (
          <SectionCard
            tone="news"
            icon="history"
            title={t('recent.title')}
            action={{ label: t('recent.clear'), onPress: recentSearches.clearTexts }}
          >
            <DividedRows>
              {recentSearches.texts.map((text) => (
                <Row key={text}>
                  <Touchable label={text} onPress={() => onSearch(text)} flex={1} padding={14}>
                    <Text numberOfLines={1}>{text}</Text>
                  </Touchable>
                  <IconButton
                    icon="close"
                    color="textMuted"
                    label={t('recent.remove', { text })}
                    onPress={() => recentSearches.removeText(text)}
                  />
                </Row>
              ))}
            </DividedRows>
          </SectionCard>
        )}
        <SectionHeading marginTop={4}>{t('suggestionsTitle')}</SectionHeading>
        <Row columnGap={8} rowGap={10} flexWrap="wrap" marginBottom={6}>
          {suggestions.map(({ name, icon }) => (
            <Chip
              key={name}
              icon={icon}
              label={t(`suggestions.${name}`)}
              onPress={() => onSearch(t(`suggestions.${name}`))}
            />
          ))}
        </Row>
        <Banner tone="question" icon="translate" message={t('languageHint')} />
      </ScrollPage>
    </>
  );
}
