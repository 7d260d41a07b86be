import { createSocket, RealtimeContext } from '@featherline/shared';
import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RouterProvider, type RouterProviderProps } from 'react-router/dom';

import { queryClient, realtimeConnection } from './queries/queryClient';
import { useAuthStore } from './store/auth';
import { resolveCssVariables, theme } from './theme/theme';

export function App({ router }: Pick<RouterProviderProps, 'router'>) {
  const token = useAuthStore((state) => state.token);
  useEffect(() => realtimeConnection.attachSocket(createSocket(token)), [token]);

  return (
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
      <QueryClientProvider client={queryClient}>
        <RealtimeContext value={realtimeConnection}>
          <ModalsProvider>
            <Notifications position="top-center" limit={2} />
            <RouterProvider router={router} />
          </ModalsProvider>
        </RealtimeContext>
      </QueryClientProvider>
    </MantineProvider>
  );
}
