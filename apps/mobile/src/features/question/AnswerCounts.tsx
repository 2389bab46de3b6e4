import { useQuery } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAnswerCountsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatNumber } from '@/format/number';
import { useLanguage } from '@/i18n/useLanguage';

interface CountProps extends ComponentProps<typeof IconTile> {
  label: string;
  /** Absent until it has loaded. */
  count: number | undefined;
}

function Count({ label, count, ...tileProps }: CountProps): ReactNode {
  const language = useLanguage();
  const countText = count === undefined ? '–' : formatNumber(count, language);
  return (
    <Row flexGrow={1} gap={10} accessible aria-label={`${label}: ${countText}`}>
      <IconTile {...tileProps} />
      <Column>
        <Text variant="price">{countText}</Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </Column>
    </Row>
  );
}

/** How many answers the signed-in user has given, and how many of them are accepted. */
export function AnswerCounts(): ReactNode {
  const { t } = useTranslation('question');
  const { data } = useQuery(getAnswerCountsOptions());
  return (
    <Card flexDirection="row" flexWrap="wrap" gap={12} padding={14}>
      <Count
        icon="message-reply-text-outline"
        tone="question"
        label={t('counts.answers')}
        count={data?.answerCount}
      />
      <Count
        icon="check-circle-outline"
        tone="success"
        label={t('counts.accepted')}
        count={data?.acceptedCount}
      />
    </Card>
  );
}
