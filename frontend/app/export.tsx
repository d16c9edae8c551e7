import { logScreen } from '@/components/shell/logScreen';

export default logScreen(async () => (await import('@/components/transfer/ExportScreen')).ExportScreen);
