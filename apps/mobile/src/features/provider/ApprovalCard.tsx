import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { applyModerationAction, type Provider } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { SectionCard } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useIsModerator } from '@/session/store';

function ApprovalButton({
  action,
  targetId,
}: {
  action: 'approve' | 'verify';
  targetId: string;
}): ReactNode {
  const { t } = useTranslation('provider');
  const approval = useApiMutation({
    mutationFn: () => applyModerationAction({ body: { action, targetId } }),
    onSuccess: () => showToast(t(`approval.${action}Done`)),
  });
  return (
    <Button
      isCompact
      flexGrow={1}
      variant={action === 'verify' ? 'primary' : 'secondary'}
      icon={action === 'verify' ? 'check-decagram' : 'check'}
      label={t(`approval.${action}`)}
      isLoading={approval.isPending}
      onPress={() => approval.mutate()}
    />
  );
}

/** A moderator's controls for a provider that is pending or not yet trusted. */
export function ApprovalCard({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation('provider');
  const isPending = provider.status === 'pending';
  if (!useIsModerator() || provider.trusted || provider.status === 'hidden') {
    return null;
  }
  return (
    <SectionCard tone="news" icon="shield-outline" title={t('approval.title')}>
      <Column gap={12} padding={14}>
        <Text color="textMuted">
          {isPending ? t('approval.pendingMessage') : t('approval.activeMessage')}
        </Text>
        <Row gap={8} flexWrap="wrap">
          {isPending && <ApprovalButton action="approve" targetId={provider.id} />}
          <ApprovalButton action="verify" targetId={provider.id} />
        </Row>
      </Column>
    </SectionCard>
  );
}
