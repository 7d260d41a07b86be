import { createBrowserRouter, type RouteObject } from 'react-router';

import { EventLayout } from './components/shell/EventLayout';
import { HomeLayout } from './components/shell/HomeLayout';
import { RouteError } from './components/shell/RouteError';
import { LoadingState, PageSkeleton } from './components/ui';
import { EVENT_PAGES, FULL_SCREEN_PAGES, HOME_PAGES, type PageDefinition, PUBLIC_PAGES } from './pageDefinitions';
import { RequireSignIn } from './pages/signIn/RequireSignIn';

function buildRoutes({ path, load, subpages = [] }: PageDefinition): RouteObject[] {
  return [{ path, lazy: { Component: load } }, ...subpages.flatMap(buildRoutes)];
}

export function createRouter() {
  const signedInRoutes = [
    { Component: HomeLayout, children: HOME_PAGES.flatMap(buildRoutes) },
    {
      path: 'events/:eventId',
      Component: EventLayout,
      children: EVENT_PAGES.flatMap(buildRoutes),
    },
    ...FULL_SCREEN_PAGES.flatMap(buildRoutes),
  ];

  return createBrowserRouter(
    [
      {
        ErrorBoundary: RouteError,
        hydrateFallbackElement: (
          <LoadingState>
            <PageSkeleton p="lg" />
          </LoadingState>
        ),
        children: [...PUBLIC_PAGES.flatMap(buildRoutes), { Component: RequireSignIn, children: signedInRoutes }],
      },
    ],
    { basename: import.meta.env.BASE_URL },
  );
}
