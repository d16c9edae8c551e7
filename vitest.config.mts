import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const slowMachine = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts'], ...slowMachine } },
      { test: { name: 'backend', include: ['backend/**/*.test.ts'], ...slowMachine } },
      { test: { name: 'bench', include: ['bench/**/*.test.ts'], ...slowMachine } },
      {
        // Platform-free app code. Screens (*.test.tsx) run under jest-expo.
        test: { name: 'frontend', include: ['frontend/**/*.test.ts'], ...slowMachine },
        resolve: { alias: { '@/': fileURLToPath(new URL('frontend/', import.meta.url)) } },
      },
    ],
  },
});
