import {
  refreshSchema,
  registrationSchema,
  signInSchema,
  tokensSchema,
} from '@hub/domain/account/credentials';
import { profileChangeSchema, profileSchema } from '@hub/domain/account/profile';
import * as z from 'zod';
import { register, signIn } from '../services/account/credentials';
import { changeProfile, readProfile } from '../services/account/profile';
import { endSignIn, refreshSignIn } from '../services/account/signIns';
import type { Routes } from './routes';

const withoutToken = { config: { public: true }, bodyLimit: 10_000 };

export const accountRoutes: Routes = (api, context) => {
  api.post(
    '/auth/register',
    {
      ...withoutToken,
      schema: { summary: 'Create an account', body: registrationSchema, response: { 200: tokensSchema } },
    },
    ({ body, ip }) => register(context, body, ip),
  );

  api.post(
    '/auth/login',
    { ...withoutToken, schema: { summary: 'Sign in', body: signInSchema, response: { 200: tokensSchema } } },
    ({ body, ip }) => signIn(context, body, ip),
  );

  api.post(
    '/auth/refresh',
    {
      ...withoutToken,
      schema: { summary: 'Get new tokens', body: refreshSchema, response: { 200: tokensSchema } },
    },
    ({ body }) => refreshSignIn(context, body.refreshToken),
  );

  api.post(
    '/auth/logout',
    {
      ...withoutToken,
      schema: { summary: 'Sign this device out', body: refreshSchema, response: { 200: z.object({}) } },
    },
    async ({ body }) => {
      await endSignIn(context, body.refreshToken);
      return {};
    },
  );

  api.get('/me', { schema: { summary: 'Read my profile', response: { 200: profileSchema } } }, ({ userId }) =>
    readProfile(context, userId),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change my profile', body: profileChangeSchema, response: { 200: profileSchema } } },
    ({ userId, body }) => changeProfile(context, userId, body),
  );
};
