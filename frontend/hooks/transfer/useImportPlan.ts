import { planImport } from '@hub/domain/transfer/planImport';
import type { ImportPreview } from '@hub/domain/transfer/preview';
import { useMemo, useState } from 'react';
import { useToday } from '../shared/useToday';
import { useCurrent } from '../training/useLog';

/** What a preview would add to the log, for the chosen activity types. */
export function useImportPlan(preview: ImportPreview) {
  const sessions = useCurrent('session');
  const ownTechniques = useCurrent('technique');
  const today = useToday();
  const [activities, setActivities] = useState(() =>
    preview.activities.filter(({ name, suggested }) => suggested || !name).map(({ name }) => name),
  );
  const plan = useMemo(
    () => planImport(preview, new Set(activities), { sessions, ownTechniques, today }),
    [preview, activities, sessions, ownTechniques, today],
  );
  const declined = new Set(preview.activities.map(({ name }) => name));
  for (const name of activities) declined.delete(name);
  const isWanted = ({ activity }: { activity: string }) => !declined.has(activity);
  return {
    plan,
    activities,
    setActivities,
    problems: preview.problems.filter(isWanted),
    warnings: preview.warnings.filter(isWanted),
  };
}
