import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { reportError } from '@/services/registry';

import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { RetryButton } from './Retry';

export function CrashBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={reportError}>
      {children}
    </ErrorBoundary>
  );
}

function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <Column fill justify="center">
      <EmptyState
        icon="error"
        tone="danger"
        title="Something went wrong"
        message="This screen couldn’t be shown."
        action={<RetryButton onPress={resetErrorBoundary} />}
      />
    </Column>
  );
}
