import { isStriking, type Discipline } from '@hub/domain/training/vocabulary';
import { useProfile } from '../account/useAccount';

/** False for a striker, judged by the disciplines in view, or by the profile while there are none. */
export function useShowsSubs(inView: readonly Discipline[]): boolean {
  const { disciplines } = useProfile();
  return !(inView.length > 0 ? inView : disciplines).every(isStriking);
}
