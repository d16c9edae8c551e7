import type { Credentials, Tokens } from '@hub/domain/account/credentials';
import type { Profile, ProfileChange } from '@hub/domain/account/profile';
import { anonymousApi, type Api } from './client';

export const requestTokens = (route: 'login' | 'register', credentials: Credentials) =>
  anonymousApi<Tokens>({ method: 'POST', url: `/auth/${route}`, data: credentials });

export const revokeTokens = ({ refreshToken }: Tokens) =>
  anonymousApi({ method: 'POST', url: '/auth/logout', data: { refreshToken } });

export const fetchProfile = (api: Api) => api<Profile>({ url: '/me' });

export const patchProfile = (api: Api, change: ProfileChange) =>
  api<Profile>({ method: 'PATCH', url: '/me', data: change });
