import { useTranslation } from 'react-i18next';
import { useImportActions } from '@/hooks/transfer/useImportActions';
import { useImportFile } from '@/hooks/transfer/useImportFile';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { EmptyState, ErrorState, LoadingState } from '../ui/States';
import { FileCard } from './FileCard';
import { ImportFrame } from './ImportFrame';
import { LastImport } from './LastImport';
import { Preview } from './Preview';
import { RefusalCard } from './RefusalCard';

export function ImportScreen() {
  const { t } = useTranslation();
  const file = useImportFile();
  const { receipt, save, undo, progress } = useImportActions(file.close);
  const { fileName, preview, refusal, failure } = file;

  if (progress !== null)
    return (
      <ImportFrame>
        <Card title={t('transfer.saving')}>
          <ProgressBar share={progress} label={t('transfer.saving')} />
        </Card>
      </ImportFrame>
    );
  if (fileName === undefined)
    return (
      <ImportFrame dock={<Button icon="document-outline" label={t('transfer.pick')} onPress={file.pick} />}>
        {receipt && <LastImport receipt={receipt} onUndo={() => undo(receipt)} />}
        <EmptyState icon="grid-outline" title={t('transfer.introTitle')} message={t('transfer.intro')} />
      </ImportFrame>
    );
  if (preview) return <Preview file={file} preview={preview} onSave={(plan) => save({ fileName, plan })} />;
  return (
    <ImportFrame>
      {refusal && <RefusalCard refusal={refusal} onAnswer={file.answer} />}
      {failure && <ErrorState failure={failure} onRetry={() => file.answer({})} />}
      {file.busy ? <LoadingState label={t('transfer.reading')} /> : <FileCard file={file} />}
    </ImportFrame>
  );
}
