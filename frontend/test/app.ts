import '@/services/platform/startUp';
import axios, { AxiosError } from 'axios';
import { act, configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { storeTokens } from '@/services/api/credentials';
import { openDeviceStorage } from '@/services/storage/deviceStorage';
import { encodeStored } from '@/services/storage/format';
import { followTokens } from '@/store/account';
import { newId } from '@/utils/newId';

// No request leaves the process.
axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));

// The router's test renderer fakes the clock, so this is the app's time and not the machine's.
configure({ asyncUtilTimeout: 10_000 });

export const openApp = (initialUrl = '/') => renderRouter('./app', { initialUrl });

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Signing out drops all that is in memory and keeps what is stored. */
export async function switchAccount(userId: string | null) {
  await act(async () => {
    await storeTokens(userId ? { userId, token: 'access', refreshToken: 'refresh' } : null);
    await followTokens();
  });
}

/** Leaves the device as an earlier sign-in and a first sync of an empty log would. */
export async function signInAthlete() {
  const id = newId();
  const profile = {
    id,
    email: 'ana@example.com',
    displayName: 'Ana',
    belt: 'blue',
    stripes: 2,
    disciplines: ['bjj'],
    language: 'en',
    city: null,
    weightKg: null,
    partnerOptIn: false,
    visibility: 'private',
    createdAt: '2025-01-01T00:00:00.000Z',
  };
  await openDeviceStorage(id).write([
    ['profile', encodeStored(profile)],
    ['position', encodeStored({ epoch: 'first', cursor: '0', complete: true })],
  ]);
  await switchAccount(id);
  return id;
}
