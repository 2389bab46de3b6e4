import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/Stack';
import { StateMessage } from '@/components/StateMessage';
import { useServices } from '@/services';

function CrashState({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column flex={1} justifyContent="center" backgroundColor="pageBackground">
      <StateMessage
        icon="alert-outline"
        tone="danger"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Column>
  );
}

function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashState}
      onError={(error) => crashReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`: a rendering error replaces one screen and leaves the others usable. */
export function renderScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
