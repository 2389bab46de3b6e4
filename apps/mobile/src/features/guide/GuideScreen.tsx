import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guide } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { DetailLayout } from '@/components/DetailLayout';
import { IconLabel } from '@/components/IconLabel';
import { PageTitle } from '@/components/PageTitle';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { ProgressBar } from '@/features/checklist/progressIndicators';
import { HiddenBanner } from '@/features/post/HiddenBanner';
import { LanguageBadge } from '@/features/translation/LanguageBadge';
import { formatDate } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';

import { GuideSteps } from './GuideSteps';
import { localizeGuide } from './localization';
import { DraftFooter, GuideActions } from './moderatorControls';
import { useGuide, useGuides } from './queries';
import { RelatedQuestions } from './RelatedQuestions';
import { useGuideProgress } from './useGuideProgress';

function GuideProgress({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation('guide');
  const language = useLanguage();
  const { completedCount, stepCount } = useGuideProgress(guide);
  return (
    <Column gap={10}>
      <Row columnGap={8} justifyContent="space-between" flexWrap="wrap">
        <Text variant="caption" color="textMuted">
          {guide.lastReviewedAt
            ? t('lastReviewed', { date: formatDate(guide.lastReviewedAt, language) })
            : t('notReviewed')}
        </Text>
        <Text variant="caption" color="textMuted" aria-live="polite">
          {t('progress', { completedCount, count: stepCount })}
        </Text>
      </Row>
      <ProgressBar completedCount={completedCount} stepCount={stepCount} />
    </Column>
  );
}

function GuideArticle({ guide, stepId }: { guide: Guide; stepId?: string }): ReactNode {
  const { t } = useTranslation(['guide', 'common']);
  const isStored = useGuides().data?.some(({ id }) => id === guide.id);
  return (
    <>
      <HiddenBanner reason={guide.hiddenReason} />
      {guide.status === 'draft' && (
        <Banner tone="guide" icon="pencil-outline" message={t('draftNotice')} />
      )}
      <Column gap={10}>
        <Row gap={8} flexWrap="wrap">
          <Badge tone="guide" label={t(`common:topics.${guide.topic}`)} />
          {isStored && <Badge tone="news" icon="cloud-check-outline" label={t('worksOffline')} />}
          <LanguageBadge language={guide.language} />
        </Row>
        <PageTitle title={guide.title} />
        {guide.summary ? <Text color="textMuted">{guide.summary}</Text> : null}
      </Column>
      <GuideProgress guide={guide} />
      <GuideSteps guide={guide} initialStepId={stepId} />
      <RelatedQuestions guide={guide} />
      <IconLabel icon="information-outline" label={t('disclaimer')} />
    </>
  );
}

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { id, stepId } = useLocalSearchParams<{ id: string; stepId?: string }>();
  const query = useGuide(id);
  return (
    <DetailLayout
      title={t('postTypes.guide')}
      query={query}
      renderActions={(guide) => <GuideActions guide={localizeGuide(guide, language)} />}
      renderFooter={(guide) => guide.status === 'draft' && <DraftFooter id={id} />}
    >
      {(guide) => <GuideArticle guide={localizeGuide(guide, language)} stepId={stepId} />}
    </DetailLayout>
  );
}
