import { sessionsToCsv } from '@hub/domain/transfer/export/sessionsCsv';
import { saveFile } from '@/services/platform/saveFile';
import { useLogStore } from '@/store/log';
import { useTechniques } from '../learn/useTechniques';
import { useAction } from '../shared/useAction';
import { useToday } from '../shared/useToday';

const JSON_VERSION = 1;

/** Both files are made from this device's records, so they need no network. */
export function useExport() {
  const name = `training-log-${useToday()}`;
  const { byId } = useTechniques();

  const csv = useAction(() => {
    const { current, records } = useLogStore.getState();
    // Old sessions may name deleted techniques.
    const own = [...byId.values()].filter(({ id }) => records.technique.has(id));
    return saveFile({
      name: `${name}.csv`,
      mimeType: 'text/csv',
      content: sessionsToCsv(current.session, own),
    });
  });

  const json = useAction(() => {
    const log = {
      version: JSON_VERSION,
      exportedAt: new Date().toISOString(),
      records: useLogStore.getState().current,
      techniqueTitles: Object.fromEntries([...byId].map(([id, { title }]) => [id, title])),
    };
    return saveFile({
      name: `${name}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(log, null, 2),
    });
  });

  return { csv, json };
}
