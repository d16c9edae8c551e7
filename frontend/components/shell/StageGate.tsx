import { router, useFocusEffect } from 'expo-router';
import { Fragment, useCallback, type ReactNode } from 'react';
import { followTokens, useAccount } from '@/hooks/account/useAccount';
import { Screen } from '../ui/Screen';
import { ErrorState } from '../ui/States';

const HOMES = { signedOut: '/sign-in', onboarding: '/onboarding', signedIn: '/' } as const;

function stageOfRoute(routeName: string): keyof typeof HOMES {
  if (routeName === '(auth)/onboarding') return 'onboarding';
  return routeName.startsWith('(auth)') ? 'signedOut' : 'signedIn';
}

function GoHome({ stage }: { stage: keyof typeof HOMES }) {
  useFocusEffect(useCallback(() => router.dismissTo(HOMES[stage]), [stage]));
  return null;
}

/** Wraps every route, so that a new one is behind sign-in without having to ask for it. */
export function StageGate({ routeName, children }: { routeName: string; children: ReactNode }) {
  const account = useAccount();
  if (account.stage === 'starting') return null;
  if (account.stage === 'failed') {
    return (
      <Screen>
        <ErrorState failure={account.failure} onRetry={followTokens} />
      </Screen>
    );
  }
  if (account.stage !== stageOfRoute(routeName)) return <GoHome stage={account.stage} />;
  return <Fragment key={'profile' in account ? account.profile.id : ''}>{children}</Fragment>;
}
