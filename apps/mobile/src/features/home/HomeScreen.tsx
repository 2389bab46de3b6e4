import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBar } from '@/components/OfflineBar';
import { PageTitle } from '@/components/PageTitle';
import { ScrollPage } from '@/components/ScrollPage';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBar />
      <ScrollPage>
        <PageTitle title={t('appName')} />
      </ScrollPage>
    </>
  );
}
