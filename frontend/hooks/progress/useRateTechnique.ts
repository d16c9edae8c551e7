import { newId } from '@/utils/newId';
import { useAction } from '../shared/useAction';
import { useToday } from '../shared/useToday';
import { saveRecord } from '../training/useLog';

/** Sets a technique's level by hand, as a rating dated today. */
export function useRateTechnique(techniqueId: string, onRated?: () => void) {
  const date = useToday();
  return useAction(async (level: number) => {
    await saveRecord({ type: 'rating', id: newId(), content: { techniqueId, level, date } });
    onRated?.();
  });
}
