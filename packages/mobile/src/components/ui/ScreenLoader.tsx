import type { ReactNode } from 'react';

import { useLastDefined } from '@/hooks/useLastDefined';

import { Column } from './Layout';
import { getLoadedData, QueryFallback, type QueryFallbackProps } from './QueryState';
import { Screen } from './Screen';
import { NavigationBar } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { SignInGate, type SignInPrompt } from './SignInGate';
import { ListSkeleton } from './Skeleton';

interface ScreenLoaderProps<Data> extends QueryFallbackProps<Data> {
  /** The header of the signed-out, loading and error states. */
  header: ReactNode;
  /** Set when `query` needs an account. */
  signInPrompt?: SignInPrompt;
  /** Returns a whole `Screen`. */
  children: (data: Data) => ReactNode;
}

/**
 * `QueryState` for content that renders its own `Screen`. When a 401 clears the cache, the content is hidden but stays
 * mounted, so a form keeps its values through sign-in. Key a form of personal data by its owner.
 */
export function ScreenLoader<Data>({ header, signInPrompt, children, ...fallbackProps }: ScreenLoaderProps<Data>) {
  const data = getLoadedData(fallbackProps.query);
  const lastData = useLastDefined(data);

  const fallback = (
    <ScrollContent>
      <QueryFallback {...fallbackProps} />
    </ScrollContent>
  );

  return (
    <>
      {lastData !== undefined && (
        <Column fill style={data === undefined && { display: 'none' }}>
          {children(lastData)}
        </Column>
      )}
      {data === undefined && (
        <Screen header={header}>
          {signInPrompt ? <SignInGate {...signInPrompt}>{fallback}</SignInGate> : fallback}
        </Screen>
      )}
    </>
  );
}

type FormLoaderProps<Data> = Omit<ScreenLoaderProps<Data>, 'header' | 'skeleton'> & { title: string };

export function FormLoader<Data>({ title, ...props }: FormLoaderProps<Data>) {
  return (
    <ScreenLoader header={<NavigationBar title={title} backIcon="close" />} skeleton={<ListSkeleton />} {...props} />
  );
}
