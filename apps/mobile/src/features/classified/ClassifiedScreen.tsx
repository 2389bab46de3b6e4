import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Classified } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { PhotoDetailLayout } from '@/components/PhotoDetailLayout';
import { SkeletonBlock } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ContactButtons } from '@/features/contact/ContactButtons';
import { ContactCard } from '@/features/contact/ContactCard';
import { GlossaryText } from '@/features/glossary/GlossaryText';
import { Photo } from '@/features/photo/Photo';
import { PhotoCarousel } from '@/features/photo/PhotoCarousel';
import { HiddenBanner } from '@/features/post/HiddenBanner';
import { useStatusBadge } from '@/features/post/statusBadge';
import { formatAge } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';
import { useCurrentUser, useIsCurrentUser } from '@/session/store';
import { sizes } from '@/theme/tokens';

import { ClassifiedActions, OwnerButtons } from './ClassifiedActions';
import { ClassifiedPrice } from './ClassifiedPrice';
import { categoryIcons } from './options';
import { useClassified } from './queries';

function ClassifiedDetails({ ad }: { ad: Classified }): ReactNode {
  const { t } = useTranslation('classified');
  const language = useLanguage();
  const statusBadge = useStatusBadge(ad.status);
  const isOwner = useIsCurrentUser(ad.author);
  return (
    <>
      <HiddenBanner reason={ad.hiddenReason} />
      <Row gap={6} flexWrap="wrap">
        {statusBadge && <Badge {...statusBadge} />}
        <Badge tone="classified" label={t(`categories.${ad.category}`)} />
        <Badge tone="news" label={t(`conditions.${ad.condition}`)} />
        <Text variant="caption" color="textMuted" marginLeft="auto">
          {formatAge(ad.createdAt, language)}
        </Text>
      </Row>
      <Column gap={4}>
        <Text variant="detailTitle" role="heading">
          {ad.title}
        </Text>
        <ClassifiedPrice ad={ad} variant="pageTitle" />
      </Column>
      {ad.description ? <GlossaryText text={ad.description} userSelect="text" /> : null}
      <ContactCard post={ad} />
      {ad.status === 'active' && !isOwner && (
        <Banner tone="guide" icon="shield-alert-outline" message={t('detail.safety')} />
      )}
    </>
  );
}

export function ClassifiedScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['classified', 'common']);
  const query = useClassified(id);
  const user = useCurrentUser();

  function renderFooter(ad: Classified): ReactNode {
    if (user && user.id === ad.author?.id) return <OwnerButtons ad={ad} />;
    if (ad.status === 'sold') {
      return <Banner tone="news" icon="tag-off-outline" message={t('detail.sold')} />;
    }
    if (ad.contactPhone || ad.contactEmail) {
      return <ContactButtons phone={ad.contactPhone} email={ad.contactEmail} subject={ad.title} />;
    }
    if (query.isFetching) {
      return <SkeletonBlock height={sizes.buttonHeight} borderRadius="control" />;
    }
    return <Banner tone="news" icon="cloud-off-outline" message={t('detail.contactUnavailable')} />;
  }

  return (
    <PhotoDetailLayout
      title={t('common:postTypes.classified')}
      query={query}
      renderHero={({ photoKeys, category }) =>
        photoKeys.length > 0 ? (
          <PhotoCarousel photoKeys={photoKeys} />
        ) : (
          <Photo
            photoKey={null}
            size="card"
            tone="classified"
            icon={categoryIcons[category]}
            aspectRatio={1.6}
          />
        )
      }
      renderActions={(ad, isFloating) => <ClassifiedActions ad={ad} isFloating={isFloating} />}
      renderFooter={renderFooter}
    >
      {(ad) => <ClassifiedDetails ad={ad} />}
    </PhotoDetailLayout>
  );
}
