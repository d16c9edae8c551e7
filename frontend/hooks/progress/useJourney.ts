import { journeyOf } from '@hub/domain/progress/journey';
import { useProfile } from '../account/useAccount';
import { useCurrent, useTrainingSettings } from '../training/useLog';
import { useStanding } from './useStanding';

export const useJourney = () =>
  journeyOf(useStanding().summary, useCurrent('promotion'), useProfile(), useTrainingSettings().priorHours);
