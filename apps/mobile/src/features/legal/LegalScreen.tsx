import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { PageTitle } from '@/components/PageTitle';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';
import { NotFoundScreen } from '@/shell/NotFoundScreen';

import { ContactRow, useOperator } from './operator';
import { useLegalPages } from './pages';

export function LegalScreen(): ReactNode {
  const { t } = useTranslation(['legal', 'profile']);
  const language = useLanguage();
  const operator = useOperator();
  const params = useLocalSearchParams<{ page: string }>();
  const page = useLegalPages().find(({ name }) => name === params.page);
  if (!page) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={t('profile:groups.about')}>
      <ScrollPage>
        <Column gap={4}>
          <PageTitle title={page.title} />
          <Text variant="caption" color="textMuted">
            {t('updatedOn', { date: formatDate(parseISO(page.updatedOn), language) })}
          </Text>
        </Column>
        <Banner tone="question" icon={page.icon} message={page.summary} />
        {page.sections.map(({ heading, paragraphs }) => (
          <Column key={heading} gap={8} marginTop={8}>
            <Text variant="price" role="heading">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Column>
        ))}
        {operator && (
          <Text variant="cardTitle" marginTop={8}>
            {t('operator', { name: operator.name })}
          </Text>
        )}
        {operator?.contactEmail ? (
          <Card>
            <ContactRow email={operator.contactEmail} />
          </Card>
        ) : null}
      </ScrollPage>
    </Screen>
  );
}
