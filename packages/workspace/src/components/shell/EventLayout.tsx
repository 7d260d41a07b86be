import { useRoom } from '@featherline/shared';
import { mdiArrowLeft } from '@mdi/js';
import { Navigate, Outlet, useMatch } from 'react-router';

import { PageSkeleton, QueryState } from '@/components/ui';
import { useRouteParameter } from '@/hooks/useRouteParameter';
import { EVENT_PAGES } from '@/pageDefinitions';
import { useManagedEventQuery } from '@/queries/events';

import { Shell } from './Shell';

const HOME_LINK = { path: '/', label: 'Tournaments', icon: mdiArrowLeft };

export function EventLayout() {
  const eventId = useRouteParameter('eventId');
  const pagePath = useMatch('/events/:eventId/:pagePath/*')?.params.pagePath;
  const eventQuery = useManagedEventQuery(eventId);
  useRoom(`event:${eventId}`);

  const isScorer = eventQuery.data?.role === 'scorer';
  const pages = eventQuery.data ? EVENT_PAGES.filter((page) => page.allowsScorers || !isScorer) : [];
  const isPageAllowed = pages.some((page) => page.path === pagePath);

  return (
    <Shell links={[HOME_LINK, ...pages]}>
      <QueryState query={eventQuery} skeleton={<PageSkeleton p="lg" />} errorTitle="Couldn’t open this tournament">
        {(event) =>
          isPageAllowed ? (
            <Outlet key={event.id} context={event} />
          ) : (
            <Navigate to={isScorer ? 'match-desk' : 'overview'} replace />
          )
        }
      </QueryState>
    </Shell>
  );
}
