import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { City, Language } from '@/api/generated';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { LanguageBadge } from '@/features/translation/LanguageBadge';

interface NewsBylineProps {
  item: { language: Language; city?: City | null };
  dateText: string;
}

export function NewsByline({ item, dateText }: NewsBylineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row columnGap={8} rowGap={4} flexWrap="wrap">
      <Text variant="caption" color="textMuted">
        {item.city ? `${t(`cities.${item.city}`)} · ${dateText}` : dateText}
      </Text>
      <LanguageBadge language={item.language} />
    </Row>
  );
}
