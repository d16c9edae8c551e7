import { toDraftFields, type Draft } from '@hub/domain/training/draft';
import type { SessionContent } from '@hub/domain/training/session';
import { setDeviceState } from './deviceState';

const PREFIX = 'draft/';

/** Latest first. Each has a key of its own, so starting one never destroys another. */
export const draftsIn = (deviceState: Readonly<Record<string, unknown>>): Draft[] =>
  Object.entries(deviceState)
    .flatMap(([name, value]) => (name.startsWith(PREFIX) ? [value as Draft] : []))
    .sort((a, b) => b.changedAt - a.changedAt);

export const storeDraft = (draft: Draft): Promise<void> => setDeviceState(PREFIX + draft.id, draft);

export const dropDraft = (id: string): Promise<void> => setDeviceState(PREFIX + id, undefined);

/** Stores a filled-in session for `/log?draft=<id>` to open. */
export const startDraft = (id: string, session: SessionContent): Promise<void> =>
  storeDraft({ id, parents: [], fields: toDraftFields(session), changedAt: Date.now() });
