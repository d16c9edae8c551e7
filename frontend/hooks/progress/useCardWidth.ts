import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '@/constants/tokens';

const GUTTERS_AND_PADDING = 64;

/** The width inside a card. It is known before layout, so a chart is drawn once and nothing jumps. */
export const useCardWidth = (): number =>
  Math.min(useWindowDimensions().width, COLUMN_WIDTH) - GUTTERS_AND_PADDING;
