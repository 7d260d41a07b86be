import { getErrorMessage } from '@featherline/shared';
import { Button } from '@mantine/core';
import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiRefresh } from '@mdi/js';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { LoadingState } from './LoadingState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; isPaused: boolean; refetch: () => unknown };
  errorTitle: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's content or else its skeleton, offline state or error. Loaded data outlives a failed refetch. */
export function QueryState<Data>({ query, errorTitle, skeleton, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);

  if (query.isPaused) {
    return (
      <EmptyState
        icon={mdiCloudOffOutline}
        tone="warning"
        title="You’re offline"
        message="This will load when you reconnect."
      />
    );
  }
  if (!query.error) return <LoadingState>{skeleton}</LoadingState>;

  const retryButton = (
    <Button variant="light" leftSection={<Icon path={mdiRefresh} />} onClick={() => query.refetch()}>
      Retry
    </Button>
  );
  return (
    <EmptyState
      icon={mdiAlertCircleOutline}
      tone="danger"
      title={errorTitle}
      message={getErrorMessage(query.error)}
      action={retryButton}
    />
  );
}
