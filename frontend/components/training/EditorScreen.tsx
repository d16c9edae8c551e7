import type { Draft } from '@hub/domain/training/draft';
import { isStriking, SESSION_LIMITS } from '@hub/domain/training/vocabulary';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '@/hooks/shared/useAction';
import { useDraft, type EditorTarget } from '@/hooks/training/useDraft';
import { useSaveDraft } from '@/hooks/training/useSaveDraft';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/Confirm';
import { ErrorText } from '../ui/Field';
import { ModalHeader } from '../ui/Headers';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { NotFound } from '../ui/NotFound';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { TextField } from '../ui/TextField';
import { DrilledField } from './DrilledField';
import { MinutesField } from './MinutesField';
import { RoundsField } from './RoundsField';
import { SessionDateField } from './SessionDateField';
import { StyleFields } from './StyleFields';

const DURATION_PRESETS = [45, 60, 90, 120];
const INTENSITIES = Array.from({ length: SESSION_LIMITS.intensity }, (_, index) => index + 1);

function RestoredNotice({ onDiscard }: { onDiscard(): Promise<void> }) {
  const { t } = useTranslation();
  const discard = useAction(onDiscard);
  const label = t('training.draft.discard');
  const question = {
    title: t('training.draft.discardTitle'),
    message: t('common.discard.message'),
    confirmLabel: label,
  };
  return (
    <ListRow
      icon="create-outline"
      title={t('training.draft.restored')}
      actions={<ConfirmButton label={label} question={question} onPress={discard.run} />}
    />
  );
}

function Editor({
  draft,
  isRestored,
  isChanged,
  change,
  discard,
}: ReturnType<typeof useDraft> & { draft: Draft }) {
  const { t } = useTranslation();
  const { save, remove, isNew, latestDate, errorAt, hasErrors } = useSaveDraft(draft, isChanged);
  const { fields } = draft;
  const field = <Name extends keyof typeof fields>(name: Name) => ({
    value: fields[name],
    error: errorAt(name),
    onChange: (value: (typeof fields)[Name]) => change({ [name]: value }),
  });
  const headerAction = isNew ? (
    <IconButton
      icon="stopwatch-outline"
      label={t('training.startLive')}
      onPress={() => router.replace('/live')}
    />
  ) : (
    <IconButton icon="trash-outline" tone="warm" label={t('training.deleteSession')} onPress={remove.run} />
  );
  return (
    <Screen
      header={
        <ModalHeader
          title={isNew ? t('training.logSession') : t('training.editSession')}
          action={headerAction}
        />
      }
      dock={
        <>
          {hasErrors && <ErrorText>{t('training.checkFields')}</ErrorText>}
          <Button label={t('training.saveSession')} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      {isRestored && <RestoredNotice onDiscard={discard} />}
      <View className="gap-4">
        <SessionDateField max={latestDate} {...field('date')} />
        <MinutesField
          label={t('training.fields.minutes')}
          presets={DURATION_PRESETS}
          {...field('durationMin')}
        />
        <StyleFields value={fields} onChange={change} />
        <Segmented
          label={t('training.fields.intensity')}
          options={INTENSITIES}
          labelOf={String}
          value={fields.intensity}
          onChange={(level) => change({ intensity: level === fields.intensity ? null : level })}
        />
        <DrilledField {...field('techniqueIds')} />
        <RoundsField
          value={fields.rounds}
          offersSubs={!isStriking(fields.discipline)}
          errorAt={errorAt}
          onChange={(rounds) => change({ rounds })}
        />
        <TextField
          multiline
          label={t('training.fields.notes')}
          placeholder={t('training.fields.notesHint')}
          {...field('notes')}
        />
      </View>
    </Screen>
  );
}

export function EditorScreen() {
  const { draft, ...editing } = useDraft(useLocalSearchParams<EditorTarget>());
  return draft ? <Editor key={draft.id} draft={draft} {...editing} /> : <NotFound />;
}
