import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { StateMessageProps } from '@/components/StateMessage';
import { Text } from '@/components/Text';
import { openAskForm } from '@/features/question/navigation';

function useAskAction(text: string): NonNullable<StateMessageProps['action']> {
  const { t } = useTranslation('search');
  return {
    label: t('ask.button'),
    variant: 'create',
    icon: 'plus',
    onPress: () => openAskForm({ title: text }),
  };
}

export function useNoResultsState(text: string): StateMessageProps {
  const { t } = useTranslation(['search', 'common']);
  const action = useAskAction(text);
  return {
    icon: 'magnify',
    title: t('common:states.noResultsTitle'),
    message: t('noResults', { text }),
    action,
  };
}

/** Ends the results, for when none of them fits. */
export function AskCommunityCard({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('search');
  const action = useAskAction(text);
  return (
    <Card gap={4} padding={16}>
      <Text variant="cardTitle" role="heading">
        {t('ask.title')}
      </Text>
      <Text color="textMuted">{t('ask.message')}</Text>
      <Button marginTop={10} {...action} />
    </Card>
  );
}
