import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteProvider, listReviews, type Provider } from '@/api/generated';
import { listReviewsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { usePagedQuery } from '@/api/usePagedQuery';
import { Banner } from '@/components/Banner';
import { DetailLayout } from '@/components/DetailLayout';
import { IconLabel } from '@/components/IconLabel';
import { navigateBack } from '@/components/navigation';
import { Column } from '@/components/Stack';
import { SectionHeading } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { ContactButtons } from '@/features/contact/ContactButtons';
import { formatPhone } from '@/features/contact/phone';
import { GlossaryText } from '@/features/glossary/GlossaryText';
import { MapPreview } from '@/features/map/MapPreview';
import { HiddenBanner } from '@/features/post/HiddenBanner';
import { useDeleteAction, useEditAction } from '@/features/post/ownerActions';
import { PostActions } from '@/features/post/PostActions';

import { ApprovalCard } from './ApprovalCard';
import { ProviderFacts } from './ProviderFacts';
import { ProviderHeading } from './ProviderHeading';
import { ReviewSection } from './ReviewSection';
import { useProvider } from './useProvider';

const REVIEW_PAGE_SIZE = 10;

function ProviderActions({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation('provider');
  const deletion = useApiMutation({
    mutationFn: () => deleteProvider({ path: { id: provider.id } }),
    onSuccess: () => {
      showToast(t('delete.done'));
      navigateBack();
    },
  });
  const editAction = useEditAction(() => router.push(`/providers/${provider.id}/edit`));
  const deleteAction = useDeleteAction({
    title: t('delete.title'),
    message: t('delete.message'),
    onConfirm: () => deletion.mutate(),
  });
  return (
    <PostActions
      post={{ ...provider, type: 'provider', title: provider.name }}
      ownerActions={[editAction, deleteAction]}
    />
  );
}

function AboutSection({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation(['provider', 'common']);
  const { description, phone, website, author } = provider;
  return (
    <Column gap={6} paddingVertical={4}>
      <SectionHeading>{t('about')}</SectionHeading>
      {description ? <GlossaryText text={description} userSelect="text" marginBottom={4} /> : null}
      {phone ? <IconLabel icon="phone-outline" label={formatPhone(phone)} /> : null}
      {website ? <IconLabel icon="web" label={website} /> : null}
      <IconLabel
        icon="account-outline"
        label={t('submittedBy', { name: author?.displayName ?? t('common:formerMember') })}
      />
    </Column>
  );
}

export function ProviderScreen(): ReactNode {
  const { t } = useTranslation(['provider', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const providerQuery = useProvider(id);
  const reviewsQuery = usePagedQuery({
    queryKey: listReviewsQueryKey({ path: { id } }),
    fetchPage: (cursor, signal) =>
      listReviews({ path: { id }, query: { cursor, limit: REVIEW_PAGE_SIZE }, signal }),
  });
  return (
    <DetailLayout
      title={t('common:postTypes.provider')}
      query={providerQuery}
      onRefresh={() => Promise.all([providerQuery.refetch(), reviewsQuery.refetch()])}
      renderActions={(provider) => <ProviderActions provider={provider} />}
      renderFooter={({ name, phone, website }) =>
        phone || website ? <ContactButtons phone={phone} website={website} subject={name} /> : null
      }
    >
      {(provider) => (
        <>
          <HiddenBanner reason={provider.hiddenReason} />
          {provider.status === 'pending' && (
            <Banner tone="guide" icon="clock-outline" message={t('pending')} />
          )}
          <ProviderHeading provider={provider} />
          <ApprovalCard provider={provider} />
          <ProviderFacts provider={provider} />
          <AboutSection provider={provider} />
          <MapPreview coordinates={provider} label={provider.address} tone="provider" />
          <ReviewSection provider={provider} query={reviewsQuery} />
        </>
      )}
    </DetailLayout>
  );
}
