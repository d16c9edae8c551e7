import Constants from 'expo-constants';
import { Platform } from 'react-native';

function findServer(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL.replace(/\/+$/, '');
  const isWeb = Platform.OS === 'web';
  if (isWeb && !__DEV__) return window.location.origin;
  // In development the API runs on the machine that serves the bundle.
  const host = isWeb ? window.location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return `http://${host ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
}

export const SERVER_URL = findServer();
export const API_URL = `${SERVER_URL}/api`;
