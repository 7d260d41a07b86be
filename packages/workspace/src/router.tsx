import { createBrowserRouter } from 'react-router';

import { EventLayout } from './components/shell/EventLayout';
import { HomeLayout } from './components/shell/HomeLayout';
import { RequireSignIn } from './components/shell/RequireSignIn';
import { RouteError } from './components/shell/RouteError';
import { PageSkeleton } from './components/ui';
import { EVENT_PAGES, FULL_SCREEN_PAGES, HOME_PAGES, type PageDefinition, PUBLIC_PAGES } from './pageDefinitions';

function buildRoute({ path, load }: PageDefinition) {
  return { path, lazy: { Component: load } };
}

export function createRouter() {
  const signedInRoutes = [
    { Component: HomeLayout, children: HOME_PAGES.map(buildRoute) },
    {
      path: 'events/:eventId',
      Component: EventLayout,
      children: EVENT_PAGES.map(buildRoute),
    },
    ...FULL_SCREEN_PAGES.map(buildRoute),
  ];

  return createBrowserRouter(
    [
      {
        ErrorBoundary: RouteError,
        HydrateFallback: PageSkeleton,
        children: [...PUBLIC_PAGES.map(buildRoute), { Component: RequireSignIn, children: signedInRoutes }],
      },
    ],
    { basename: import.meta.env.BASE_URL },
  );
}
