import type { ReactNode } from 'react';

import { ErrorState, RefreshErrorBanner } from '@/components/ErrorState';
import { OfflineBar } from '@/components/OfflineBar';
import { PageTitle } from '@/components/PageTitle';
import { ScrollPage } from '@/components/ScrollPage';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { NextStepCard } from '@/features/checklist/NextStepCard';
import { useArrival } from '@/features/checklist/useChecklist';
import { DailyTermCard } from '@/features/glossary/DailyTermCard';
import { useGuides } from '@/features/guide/queries';
import { useCurrentMinute } from '@/format/useCurrentMinute';
import { useLanguage } from '@/i18n/useLanguage';
import { useCurrentUser } from '@/session/store';

import { describeArrival, formatGreeting } from './greeting';
import { HomeSections } from './HomeSections';
import { SectionTiles } from './SectionTiles';
import { useHome } from './useHome';

function Greeting(): ReactNode {
  const language = useLanguage();
  const hour = new Date(useCurrentMinute()).getHours();
  const displayName = useCurrentUser()?.displayName;
  const arrival = useArrival();
  return (
    <Column gap={2}>
      <PageTitle title={formatGreeting(hour, displayName, language)} />
      <Text variant="caption" color="textMuted">
        {describeArrival(arrival, language)}
      </Text>
    </Column>
  );
}

export function HomeScreen(): ReactNode {
  const homeQuery = useHome();
  const guidesQuery = useGuides();

  function renderSections(): ReactNode {
    if (homeQuery.data) return <HomeSections home={homeQuery.data} />;
    return homeQuery.error ? <ErrorState query={homeQuery} /> : <Skeleton count={3} />;
  }

  return (
    <>
      <OfflineBar updatedAt={homeQuery.dataUpdatedAt} />
      <ScrollPage onRefresh={() => Promise.all([homeQuery.refetch(), guidesQuery.refetch()])}>
        <Greeting />
        {homeQuery.data && <RefreshErrorBanner query={homeQuery.error ? homeQuery : guidesQuery} />}
        {guidesQuery.isPending ? (
          <Skeleton count={1} />
        ) : (
          <NextStepCard guides={guidesQuery.data ?? []} />
        )}
        <SectionTiles />
        {renderSections()}
        <DailyTermCard />
      </ScrollPage>
    </>
  );
}
