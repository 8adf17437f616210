import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useCrashReporter } from '../hooks/use-crash-reporter';
import { ErrorBoundary } from './ErrorBoundary';
import { ErrorScreen } from './ErrorScreen';

/** A navigator's `screenLayout`. It confines a rendering error to the screen that threw it. */
export function renderScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const reportCrash = useCrashReporter();
  return (
    <ErrorBoundary
      onError={(error) => void reportCrash(error, route.name)}
      renderFallback={(reset) => (
        <ErrorScreen
          onRetry={reset}
          onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
