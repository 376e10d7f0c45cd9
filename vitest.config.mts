import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// Rules, device data, sync and the server. Screens run under Jest, which has Expo's presets.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['__tests__/**/*.test.ts'],
    exclude: ['__tests__/phone/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
