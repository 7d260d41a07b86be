import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { ListSkeleton, NavigationBar, QueryFallback, Screen, ScrollContent } from '@/components/ui';

interface FormLoaderProps<Data> {
  title: string;
  errorTitle: string;
  query: UseQueryResult<Data, unknown>;
  /** Returns a whole `Screen`. */
  children: (data: Data) => ReactNode;
}

/** Keeps the last data, so that the form and its draft stay mounted when an expired token clears the cache. */
export function FormLoader<Data>({ title, errorTitle, query, children }: FormLoaderProps<Data>) {
  const [lastData, setLastData] = useState(query.data);
  if (query.data !== undefined && query.data !== lastData) setLastData(query.data);
  if (lastData !== undefined) return children(lastData);

  return (
    <Screen header={<NavigationBar title={title} backIcon="close" />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<ListSkeleton />} errorTitle={errorTitle} />
      </ScrollContent>
    </Screen>
  );
}
