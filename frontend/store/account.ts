import type { Credentials } from '@hub/domain/account/credentials';
import type { Profile, ProfileChange } from '@hub/domain/account/profile';
import { create } from 'zustand';
import { fetchProfile, patchProfile, requestTokens, revokeTokens } from '@/services/api/account';
import { onTokensChange, readTokens, storeTokens } from '@/services/api/credentials';
import { decodeStored, encodeStored } from '@/services/storage/format';
import { createTaskQueue } from '@/utils/taskQueue';
import { loadDeviceState, useDeviceStateStore } from './deviceState';
import { noteAccount } from './earlierAccount';
import { loadLog, showCachedSummary, showChangedRecords, useLogStore } from './log';
import { startSync, useSyncStore } from './sync';
import { useToastStore } from './toast';
import { closeWorkspace, currentWorkspace, openUserId, openWorkspace, type Workspace } from './workspace';

export type AccountState =
  | { stage: 'starting' | 'signedOut' }
  | { stage: 'failed'; failure: unknown }
  | { stage: 'onboarding' | 'signedIn'; profile: Profile };

const PROFILE_KEY = 'profile';

export const useAccountStore = create<AccountState>(() => ({ stage: 'starting' }));

function showProfile({ closed }: Workspace, profile: Profile): void {
  if (!closed.aborted)
    useAccountStore.setState({ stage: profile.displayName ? 'signedIn' : 'onboarding', profile }, true);
}

async function keepProfile(workspace: Workspace, profile: Profile): Promise<void> {
  await workspace.storage.write([[PROFILE_KEY, encodeStored(profile)]]);
  showProfile(workspace, profile);
}

function closeAccount(): void {
  closeWorkspace();
  useLogStore.setState(useLogStore.getInitialState());
  useSyncStore.setState(useSyncStore.getInitialState());
  useDeviceStateStore.setState(useDeviceStateStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
}

async function openAccount(userId: string): Promise<void> {
  const workspace = openWorkspace(userId, showChangedRecords);
  const [[profileText], position] = await Promise.all([
    workspace.storage.read([PROFILE_KEY]),
    workspace.replica.readPosition(),
    showCachedSummary(workspace),
  ]);
  useSyncStore.setState({ hasWholeLog: position?.complete === true });
  const profile = decodeStored<Profile>(profileText);
  if (profile?.displayName) showProfile(workspace, profile);
  else await keepProfile(workspace, await fetchProfile(workspace.api));
}

const inTurn = createTaskQueue();

/** Opens whichever account the stored tokens belong to. It asks no server, so no network never signs anyone out. */
export const followTokens = (): Promise<void> =>
  inTurn(async () => {
    try {
      const userId = (await readTokens())?.userId;
      if (userId === openUserId()) return;
      useAccountStore.setState({ stage: userId ? 'starting' : 'signedOut' }, true);
      closeAccount();
      if (userId) await openAccount(userId);
    } catch (failure) {
      useAccountStore.setState({ stage: 'failed', failure }, true);
      closeAccount();
    }
  });

onTokensChange(() => void followTokens());

/** The slower half of opening an account, which waits until the first screen has painted. */
export async function loadAccount(): Promise<void> {
  const workspace = currentWorkspace();
  useLogStore.setState({ loadFailure: null });
  try {
    await loadDeviceState(workspace);
    await loadLog(workspace);
  } catch (loadFailure) {
    if (!workspace.closed.aborted) useLogStore.setState({ loadFailure });
    return;
  }
  if (workspace.closed.aborted) return;
  startSync(workspace);
  // Offline, the stored profile serves.
  fetchProfile(workspace.api)
    .then((profile) => keepProfile(workspace, profile))
    .catch(() => undefined);
}

export async function authenticate(route: 'login' | 'register', credentials: Credentials): Promise<void> {
  const tokens = await requestTokens(route, credentials);
  await noteAccount(credentials.email, tokens.userId);
  await storeTokens(tokens);
  await followTokens();
}

export async function changeProfile(change: ProfileChange): Promise<void> {
  const workspace = currentWorkspace();
  await keepProfile(workspace, await patchProfile(workspace.api, change));
}

/** The account's log stays on the device, unsynced work included, for when that athlete returns. */
export async function signOut(): Promise<void> {
  const tokens = await readTokens();
  await storeTokens(null);
  if (tokens) revokeTokens(tokens).catch(() => undefined);
  await followTokens();
}
