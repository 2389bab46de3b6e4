import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';

const acceptedPages = ['terms', 'rules', 'privacy'] as const;

/** States that the adjacent button accepts the terms, and links to them. */
export function TermsNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <Column>
      <Text variant="caption" color="textMuted" textAlign="center">
        {message}
      </Text>
      <Row columnGap={20} justifyContent="center" flexWrap="wrap">
        {acceptedPages.map((page) => (
          <Button
            key={page}
            isCompact
            variant="link"
            role="link"
            label={t(`terms.${page}`)}
            onPress={() => router.push(`/legal/${page}`)}
          />
        ))}
      </Row>
    </Column>
  );
}
