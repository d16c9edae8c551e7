import * as z from 'zod';
import { checkDatabase } from '../services/system';
import type { Routes } from './routes';

export const systemRoutes: Routes = (api, context) => {
  api.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await checkDatabase(context);
      return { status: 'ok' as const };
    },
  );

  api.get(
    '/openapi.json',
    { config: { public: true }, schema: { summary: 'Describe every route' } },
    async () => api.swagger(),
  );
};
