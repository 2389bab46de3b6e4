import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { DividedRows, SectionCard } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { Icon, type IconName } from '@/components/Icon';
import { SwitchRow } from '@/components/ListRow';
import { OfflineBar } from '@/components/OfflineBar';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/session/store';

import { useAccountDeletion } from './useAccountDeletion';

function DataRow({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <Row gap={12} paddingHorizontal={14} paddingVertical={9}>
      <Icon name={icon} color="textMuted" />
      <Text flex={1}>{label}</Text>
    </Row>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const email = useCurrentUser()?.email;
  const [eraseAnswers, setEraseAnswers] = useState(false);
  const { mutate, isPending } = useAccountDeletion();

  function confirmDeletion(): void {
    confirmAction({
      title: t('confirmTitle'),
      message: t('confirmMessage', { email }),
      confirmLabel: t('confirm'),
      onConfirm: () => mutate({ eraseAnswers }),
    });
  }

  return (
    <Screen title={t('title')}>
      <OfflineBar />
      <ScrollPage>
        <Text variant="cardTitle">{t('warning')}</Text>
        <SectionCard tone="danger" icon="trash-can-outline" title={t('removedTitle')}>
          <DividedRows>
            <DataRow icon="account-outline" label={t('removed.profile')} />
            <DataRow icon="text-box-outline" label={t('removed.posts')} />
            <DataRow icon="bookmark-outline" label={t('removed.activity')} />
            <DataRow icon="cellphone" label={t('removed.device')} />
          </DividedRows>
        </SectionCard>
        <SectionCard tone="news" icon="incognito" title={t('keptTitle')}>
          <DividedRows>
            <DataRow icon="briefcase-outline" label={t('kept.shared')} />
            <DataRow icon="shield-outline" label={t('kept.moderation')} />
            <DataRow icon="forum-outline" label={t('kept.answers')} />
            <SwitchRow
              label={t('eraseAnswers')}
              description={t('eraseAnswersHint')}
              value={eraseAnswers}
              onChange={setEraseAnswers}
            />
          </DividedRows>
        </SectionCard>
      </ScrollPage>
      <Footer>
        <Button
          variant="danger"
          label={t('submit')}
          onPress={confirmDeletion}
          isLoading={isPending}
        />
      </Footer>
    </Screen>
  );
}
