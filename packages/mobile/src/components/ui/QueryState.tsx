import { getErrorMessage, hasErrorStatus } from '@featherline/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { RowGroup } from './Card';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { ScrollContent } from './ScrollContent';
import { TextButton } from './Section';

interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface FallbackProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  errorTitle: string;
}

interface QueryStateProps<Data> extends FallbackProps<Data> {
  /** Set for a section inside scrolling content. By default the states fill the screen's body, with its padding. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's content or else its skeleton, offline state or error. Cached data outlives a failed refetch. */
export function QueryState<Data>({ children, isInline, ...props }: QueryStateProps<Data>) {
  const { data, error } = props.query;
  if (data !== undefined && !hasErrorStatus(error, 404)) return children(data);

  const fallback = <QueryFallback {...props} />;
  return isInline ? fallback : <ScrollContent>{fallback}</ScrollContent>;
}

/** The states of a query without data, for a screen whose loaded content brings its own `Screen`. */
export function QueryFallback<Data>({ query, skeleton, errorTitle }: FallbackProps<Data>) {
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

export function RetryButton({ onPress }: { onPress: () => void }) {
  return <Button variant="secondary" icon="retry" label="Retry" onPress={onPress} />;
}

/** The error of a section too small for an `EmptyState`. */
export function RetryRow({ title, onRetry }: { title: string; onRetry: () => void }) {
  return (
    <RowGroup>
      <ListRow icon="error" title={title} trailing={<TextButton label="Retry" onPress={onRetry} />} />
    </RowGroup>
  );
}
