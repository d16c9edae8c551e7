import { logScreen } from '@/components/shell/logScreen';

export default logScreen(
  async () => (await import('@/components/progress/journey/EditPromotionScreen')).EditPromotionScreen,
);
