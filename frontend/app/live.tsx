import { logScreen } from '@/components/shell/logScreen';

export default logScreen(async () => (await import('@/components/live/LiveScreen')).LiveScreen);
