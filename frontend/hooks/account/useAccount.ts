import type { Profile } from '@hub/domain/account/profile';
import { useRef } from 'react';
import { useAccountStore } from '@/store/account';
import { currentWorkspace } from '@/store/workspace';

export { authenticate, changeProfile, followTokens, signOut } from '@/store/account';

export const useAccount = () => useAccountStore();

/** The signed-in athlete. Only screens behind sign-in may call it. */
export function useProfile(): Profile {
  const profile = useAccountStore((state) => ('profile' in state ? state.profile : null));
  // On sign-out a screen may render once more before it is removed.
  const last = useRef(profile);
  last.current = profile ?? last.current;
  if (!last.current) throw new Error('No athlete is signed in');
  return last.current;
}

/** Requests as the signed-in athlete, for the functions in services/api. */
export const currentApi = () => currentWorkspace().api;
