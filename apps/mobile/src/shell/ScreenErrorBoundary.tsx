import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { closeSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { StateMessage } from '@/components/StateMessage';
import { useServices } from '@/services';

function CrashState({ onRetry, onBack }: { onRetry(): void; onBack?(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column flex={1} justifyContent="center" backgroundColor="pageBackground">
      <StateMessage
        icon="alert-outline"
        tone="danger"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
      />
      {onBack && <Button variant="link" label={t('actions.back')} onPress={onBack} />}
    </Column>
  );
}

function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashState
          onRetry={resetErrorBoundary}
          onBack={router.canGoBack() ? router.back : undefined}
        />
      )}
      onError={(error) => crashReporter.reportError(error)}
    >
      {children}
    </ErrorBoundary>
  );
}

/** Covers the sheets, which render outside every screen. */
export function RootErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <CrashState onRetry={resetErrorBoundary} />}
      onError={(error) => crashReporter.reportError(error)}
      onReset={closeSheet}
    >
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`: a rendering error replaces one screen and leaves the others usable. */
export function renderScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
