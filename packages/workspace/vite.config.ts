import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  base: '/workspace/',
  plugins: [react()],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  build: {
    rolldownOptions: {
      output: {
        // These libraries change less often than the workspace, so their chunks stay cached across releases.
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules[\\/](react|react-dom|react-router|scheduler)[\\/]/ },
            { name: 'socket', test: /node_modules[\\/]@?(socket|engine)\.io/ },
          ],
        },
      },
    },
  },
  test: { environment: 'jsdom' },
});
