import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Provider } from '@/api/generated';
import { showSheet } from '@/components/ActionSheet';
import { Banner } from '@/components/Banner';
import { Card, DividedRows } from '@/components/Card';
import { InfoRow, ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { formatRating } from './rating';

function TrustedRow({ verifiedAt }: { verifiedAt: string }): ReactNode {
  const { t } = useTranslation('provider');
  const verification = t('trusted.verifiedOn', { date: formatDate(verifiedAt, useLanguage()) });

  function showExplanation(): void {
    showSheet({
      title: t('trusted.title'),
      content: (
        <>
          <Banner tone="success" icon="check-decagram" message={verification} />
          <Text>{t('trusted.meaning')}</Text>
          <Text color="textMuted">{t('trusted.limits')}</Text>
        </>
      ),
    });
  }

  return (
    <ListRow
      icon="check-decagram"
      tone="success"
      label={t('trusted.label')}
      description={t('trusted.summary')}
      onPress={showExplanation}
    />
  );
}

export function ProviderFacts({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation('provider');
  const language = useLanguage();
  const { verifiedAt, ratingAvg, ratingCount, languages } = provider;
  if (!verifiedAt && ratingAvg === null && languages.length === 0) {
    return null;
  }
  return (
    <Card>
      <DividedRows>
        {verifiedAt ? <TrustedRow verifiedAt={verifiedAt} /> : null}
        {ratingAvg !== null && (
          <InfoRow
            icon="star"
            tone="guide"
            label={t('rating.outOfFive', { average: formatRating(ratingAvg, language) })}
            description={t('rating.source', { count: ratingCount })}
          />
        )}
        {languages.length > 0 && (
          <InfoRow
            icon="translate"
            label={languages.map((code) => t(`languages.${code}`)).join(' · ')}
            description={t('spokenLanguages')}
          />
        )}
      </DividedRows>
    </Card>
  );
}
