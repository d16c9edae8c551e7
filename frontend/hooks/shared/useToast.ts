import { useToastStore } from '@/store/toast';

export { hideToast, showToast } from '@/store/toast';

export const useToast = () => useToastStore((state) => state.toast);
