import { getErrorMessage, hasErrorStatus } from '@featherline/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import { RetryButton } from './Retry';
import { ScrollContent } from './ScrollContent';

interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

export interface QueryFallbackProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  errorTitle: string;
  /** Replaces the error state after a 404. */
  notFoundState?: ReactNode;
}

interface QueryStateProps<Data> extends QueryFallbackProps<Data> {
  /** Set for a section inside scrolling content. By default the states fill the screen's body, with its padding. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Cached data is still shown after a failed refetch, unless its status was 404. */
export function getLoadedData<Data>({ data, error }: QueryResult<Data>): Data | undefined {
  return hasErrorStatus(error, 404) ? undefined : data;
}

/** Renders a query's content or else its skeleton, offline state or error. */
export function QueryState<Data>({ children, isInline, ...props }: QueryStateProps<Data>) {
  const data = getLoadedData(props.query);
  if (data !== undefined) return children(data);

  const fallback = <QueryFallback {...props} />;
  return isInline ? fallback : <ScrollContent>{fallback}</ScrollContent>;
}

/** The states of a query without data. */
export function QueryFallback<Data>({ query, skeleton, errorTitle, notFoundState }: QueryFallbackProps<Data>) {
  if (notFoundState && hasErrorStatus(query.error, 404)) return notFoundState;

  if (query.isPaused) {
    return (
      <EmptyState icon="offline" tone="warning" title="You’re offline" message="This will load when you reconnect." />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="error"
        tone="danger"
        title={errorTitle}
        message={getErrorMessage(query.error)}
        action={<RetryButton onPress={query.refetch} />}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </View>
  );
}
