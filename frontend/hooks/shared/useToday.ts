import { useTodayStore } from '@/store/today';

/** The device's calendar date. It moves on at midnight. */
export const useToday = () => useTodayStore((state) => state.today);
