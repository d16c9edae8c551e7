import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { colors } from '@/constants/tokens';
import { i18n } from '@/services/i18n';
import { useAccountStore } from '@/store/account';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, card: colors.page } };

// By default a request made offline would wait in silence. Here it fails, and the screen says so.
const defaultOptions = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
} as const;

export function AppProviders({ children }: { children: ReactNode }) {
  const userId = useAccountStore((state) => ('profile' in state ? state.profile.id : null));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- one cache an account
  const queryClient = useMemo(() => new QueryClient({ defaultOptions }), [userId]);
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={theme}>{children}</ThemeProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
