import { getDayOfYear } from 'date-fns/getDayOfYear';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '@/components/Card';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCurrentMinute } from '@/format/useCurrentMinute';

import { glossaryTerms } from './terms';

export function DailyTermCard(): ReactNode {
  const { t } = useTranslation(['glossary', 'common']);
  const term = glossaryTerms[getDayOfYear(useCurrentMinute()) % glossaryTerms.length];
  return (
    term && (
      <SectionCard
        tone="guide"
        icon="translate"
        title={t('dailyTerm')}
        action={{ label: t('common:actions.seeAll'), onPress: () => router.push('/glossary') }}
      >
        <Column accessible gap={4} padding={14}>
          <Text variant="price">{term.name}</Text>
          <Text color="textMuted">{t(`definitions.${term.id}`)}</Text>
        </Column>
      </SectionCard>
    )
  );
}
