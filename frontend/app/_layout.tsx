import '../global.css';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { StageGate } from '@/components/shell/StageGate';
import { ErrorState } from '@/components/ui/States';
import { useStartUp } from '@/hooks/account/useStartUp';
import { AppProviders } from '@/providers/AppProviders';

/** Forms open as modals: the editor, the live screen, and any route whose last part starts with "edit". */
const MODAL_ROUTE = /^(log|live)$|(^|\/)edit[^/]*$/;

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <AppProviders>
      <View className="flex-1 justify-center bg-page">
        <ErrorState failure={error} onRetry={retry} />
      </View>
    </AppProviders>
  );
}

export default function RootLayout() {
  useStartUp();
  return (
    <AppProviders>
      <StatusBar style="light" />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          presentation: MODAL_ROUTE.test(route.name) ? 'fullScreenModal' : 'card',
        })}
        screenLayout={({ route, children }) => <StageGate routeName={route.name}>{children}</StageGate>}
      />
    </AppProviders>
  );
}
