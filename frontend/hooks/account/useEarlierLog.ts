import { useQuery } from '@tanstack/react-query';
import { bringEarlierLog, discardEarlierLog, findEarlierLog } from '@/store/earlierAccount';
import { useAction } from '../shared/useAction';
import { useProfile } from './useAccount';

/** A log that this device holds under the same email but an account that the server no longer has. */
export function useEarlierLog() {
  const { email, id } = useProfile();
  const { data: earlier, refetch } = useQuery({
    queryKey: ['earlierLog'],
    queryFn: () => findEarlierLog(email, id),
    staleTime: Infinity,
  });
  const settle = useAction(async (choice: 'bring' | 'discard') => {
    if (earlier) await (choice === 'bring' ? bringEarlierLog : discardEarlierLog)(email, earlier.userId);
    await refetch();
  });
  return { earlier, settle };
}
