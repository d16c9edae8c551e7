import { blankSession } from '@hub/domain/training/draft';
import { liveResult, matMinutes } from '@hub/domain/training/live/finish';
import type { LiveSession } from '@hub/domain/training/live/liveSession';
import { sessionContentSchema } from '@hub/domain/training/session';
import { parseTypedMinutes } from '@hub/domain/training/typedMinutes';
import { usualChoices } from '@hub/domain/training/usual';
import { router } from 'expo-router';
import { i18n } from '@/services/i18n';
import { dropDraft, startDraft } from '@/store/drafts';
import { storeLive } from '@/store/live';
import { useLogStore } from '@/store/log';
import { showToast } from '@/store/toast';
import { newId } from '@/utils/newId';
import { useAction } from '../shared/useAction';
import { useSchemaForm } from '../shared/useSchemaForm';

const realLengthSchema = sessionContentSchema.pick({ durationMin: true });

function usualFor({ date, discipline }: LiveSession) {
  const alike = useLogStore.getState().current.session.filter((session) => session.discipline === discipline);
  return usualChoices(alike, date, discipline);
}

/** The draft is on disk before the live session is removed, so at each moment one of them holds the rounds. */
async function handToEditor(live: LiveSession, correction?: { durationMin: number }): Promise<void> {
  await startDraft(live.id, {
    ...blankSession(live.date, usualFor(live)),
    ...liveResult(live, Date.now(), newId),
    ...correction,
  });
  router.replace({ pathname: '/log', params: { draft: live.id } });
  await storeLive(undefined);
}

async function takeBackFinish(live: LiveSession): Promise<void> {
  await storeLive(live);
  router.replace('/live');
  await dropDraft(live.id);
}

export const useFinishLive = (live: LiveSession) =>
  useAction(async () => {
    await handToEditor(live);
    showToast({
      message: i18n.t('live.finished'),
      action: { label: i18n.t('common.undo'), run: () => takeBackFinish(live) },
    });
  });

export const useRealLengthForm = (live: LiveSession) =>
  useSchemaForm({
    schema: realLengthSchema,
    initial: { durationMin: String(Math.max(matMinutes(live, Date.now()), usualFor(live).durationMin)) },
    toInput: ({ durationMin }) => ({ durationMin: parseTypedMinutes(durationMin) }),
    onSubmit: (correction) => handToEditor(live, correction),
  });
