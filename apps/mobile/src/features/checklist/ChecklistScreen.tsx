import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guide } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card, DividedRows } from '@/components/Card';
import { DetailLayout } from '@/components/DetailLayout';
import { ListRow } from '@/components/ListRow';
import { Column, Divider, Row } from '@/components/Stack';
import { StateMessage } from '@/components/StateMessage';
import { SectionHeading, Text } from '@/components/Text';
import { useGuides } from '@/features/guide/queries';
import { formatMonth } from '@/format/time';
import { useLanguage } from '@/i18n/useLanguage';
import { openSignIn } from '@/session/requireAccount';
import { useIsSignedIn } from '@/session/store';

import { ChecklistGuide } from './ChecklistGuide';
import { showPersonalizationSheet } from './PersonalizationSheet';
import { ProgressBar } from './progressIndicators';
import { type ChecklistPhase, checklistPhases, findCurrentPhase } from './rules';
import { type Arrival, useArrival, useChecklist, useChecklistSummary } from './useChecklist';

/** The month in which each phase ends, counted from the arrival month. */
const phaseEndMonthOffsets: Record<ChecklistPhase, number> = {
  before_travel: 0,
  first_week: 0,
  first_month: 1,
  first_three_months: 3,
};

function PhaseTiming({ phase, arrival }: { phase: ChecklistPhase; arrival: Arrival }): ReactNode {
  const { t } = useTranslation('guide', { keyPrefix: 'checklist' });
  const language = useLanguage();
  const endMonth = addMonths(parseISO(arrival.month), phaseEndMonthOffsets[phase]);
  return (
    <>
      {findCurrentPhase(arrival.monthsSinceArrival) === phase && (
        <Badge tone="guide" label={t('now')} />
      )}
      <Text variant="caption" color="textMuted" marginLeft="auto">
        {t(`timing.${phase}`, { month: formatMonth(endMonth, language) })}
      </Text>
    </>
  );
}

function Checklist({ guides }: { guides: Guide[] }): ReactNode {
  const { t } = useTranslation(['guide', 'common']);
  const isSignedIn = useIsSignedIn();
  const arrival = useArrival();
  const checklist = useChecklist(guides);
  const { next, ...counts } = useChecklistSummary(checklist);
  const phases = checklistPhases.filter((phase) =>
    checklist.some((guide) => guide.phase === phase),
  );
  return (
    <>
      <Card>
        <Column gap={10} padding={14}>
          <Column gap={2}>
            <Text variant="detailTitle" role="heading">
              {next ? t('checklist.doneCount', counts) : t('checklist.allDoneTitle')}
            </Text>
            <Text color="textMuted">
              {next ? t('checklist.intro') : t('checklist.allDoneMessage')}
            </Text>
          </Column>
          <ProgressBar {...counts} />
        </Column>
        <Divider />
        <ListRow
          icon="tune-variant"
          label={t('personalization.title')}
          description={t('personalization.description')}
          onPress={showPersonalizationSheet}
        />
      </Card>
      {phases.map((phase) => (
        <Column key={phase} gap={8} marginTop={4}>
          <Row gap={8} flexWrap="wrap">
            <SectionHeading>{t(`phases.${phase}`)}</SectionHeading>
            {arrival && <PhaseTiming phase={phase} arrival={arrival} />}
          </Row>
          <Card>
            <DividedRows>
              {checklist
                .filter((guide) => guide.phase === phase)
                .map((guide) => (
                  <ChecklistGuide
                    key={guide.id}
                    guide={guide}
                    isInitiallyExpanded={guide === next?.guide}
                  />
                ))}
            </DividedRows>
          </Card>
        </Column>
      ))}
      {!isSignedIn && (
        <Banner
          tone="question"
          icon="cellphone-check"
          message={t('checklist.visitorNote')}
          action={{ label: t('common:actions.signIn'), onPress: () => openSignIn('continue') }}
        />
      )}
    </>
  );
}

export function ChecklistScreen(): ReactNode {
  const { t } = useTranslation('guide');
  const query = useGuides();
  return (
    <DetailLayout title={t('checklist.title')} query={query}>
      {(guides) =>
        guides.some((guide) => guide.phase !== 'none') ? (
          <Checklist guides={guides} />
        ) : (
          <StateMessage
            icon="flag-checkered"
            tone="guide"
            title={t('checklist.emptyTitle')}
            message={t('checklist.emptyMessage')}
            action={{ label: t('browseQuestions'), onPress: () => router.dismissTo('/questions') }}
          />
        )
      }
    </DetailLayout>
  );
}
