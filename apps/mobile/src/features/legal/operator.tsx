import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operator } from '@/api/generated';
import { getOperatorOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';

export function useOperator(): Operator | undefined {
  return useQuery({ ...getOperatorOptions(), meta: { persistence: 'pinned' } }).data;
}

export function ContactRow({ email }: { email: string }): ReactNode {
  const { t } = useTranslation('profile');

  function composeMail(): void {
    openURL(`mailto:${email}`).catch(() =>
      showToast(t('contactFallback', { email }), 'email-outline'),
    );
  }

  return (
    <ListRow
      icon="email-outline"
      tone="news"
      label={t('rows.contact')}
      description={email}
      onPress={composeMail}
    />
  );
}
