import '@fontsource-variable/inter/index.css';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './theme/global.css';

import { configureApi } from '@featherline/shared';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App';
import { createRouter } from './router';
import { endSession, redeemHandoffCode, useAuthStore } from './store/auth';

configureApi({
  baseUrl: import.meta.env.DEV ? import.meta.env.VITE_DEV_API_URL : location.origin,
  getToken: () => useAuthStore.getState().token,
  onUnauthorized: endSession,
});

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');

void redeemHandoffCode().then(() =>
  createRoot(rootElement).render(
    <StrictMode>
      <App router={createRouter()} />
    </StrictMode>,
  ),
);
