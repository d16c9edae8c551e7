import { localDateOf } from '@hub/domain/shared/calendar';
import { blankSession, toDraftFields, type Draft, type DraftFields } from '@hub/domain/training/draft';
import { usualChoices } from '@hub/domain/training/usual';
import type { Discipline } from '@hub/domain/training/vocabulary';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useDeviceStateStore } from '@/store/deviceState';
import { draftsIn, dropDraft, storeDraft } from '@/store/drafts';
import { useLogStore } from '@/store/log';
import { headsToEdit } from '@/store/logActions';
import { newId } from '@/utils/newId';
import { useProfile } from '../account/useAccount';
import { showFailure } from '../shared/failures';

/** The editor's query parameters, each a session id. With none it resumes the latest draft or starts anew. */
export type EditorTarget = { draft?: string; edit?: string; repeat?: string };

// An older draft waits on the Train tab, so that two taps never log today's class on its date.
const RESUMED_WITHIN_MS = 6 * 3_600_000;

function storedDraft({ draft, edit, repeat }: EditorTarget): Draft | undefined {
  const drafts = draftsIn(useDeviceStateStore.getState().values);
  const id = draft ?? edit;
  if (id) return drafts.find((stored) => stored.id === id);
  return repeat
    ? undefined
    : drafts.find(
        ({ parents, changedAt }) => parents.length === 0 && Date.now() - changedAt < RESUMED_WITHIN_MS,
      );
}

function freshDraft({ edit, repeat }: EditorTarget, discipline: Discipline): Draft | undefined {
  const sessions = useLogStore.getState().current.session;
  const source = sessions.find(({ id }) => id === (edit ?? repeat));
  const changedAt = Date.now();
  if (edit)
    return (
      source && { id: edit, parents: headsToEdit('session', edit), fields: toDraftFields(source), changedAt }
    );
  const today = localDateOf(new Date());
  const session = blankSession(today, source ?? usualChoices(sessions, today, discipline));
  return { id: newId(), parents: [], fields: toDraftFields(session), changedAt };
}

/** The session being written. From its first change on it is on disk, whatever happens to the app. */
export function useDraft(target: EditorTarget) {
  const [discipline = 'bjj'] = useProfile().disciplines;
  const [state, setState] = useState(() => {
    const stored = storedDraft(target);
    return { draft: stored ?? freshDraft(target, discipline), isRestored: !!stored, isChanged: !!stored };
  });
  // Two changes can come before the next render.
  const latest = useRef(state.draft);

  function change(update: Partial<DraftFields>) {
    if (!latest.current) return;
    const draft = {
      ...latest.current,
      fields: { ...latest.current.fields, ...update },
      changedAt: Date.now(),
    };
    latest.current = draft;
    setState({ ...state, draft, isChanged: true });
    storeDraft(draft).catch(showFailure);
    // So that a reload of a repeat finds this draft and does not start over.
    if (target.repeat && target.draft !== draft.id) router.setParams({ draft: draft.id });
  }

  async function discard() {
    if (state.draft) await dropDraft(state.draft.id);
    latest.current = freshDraft(target, discipline);
    setState({ draft: latest.current, isRestored: false, isChanged: false });
  }

  return { ...state, change, discard };
}
