import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { initializeApp } from './initializeApp';
import type { Services } from './services/types';

export function createApp(services: Services): ComponentType {
  initializeApp(services);
  const routes = require.context('./app');

  return function App() {
    return <ExpoRoot context={routes} />;
  };
}
