import { useShallow } from 'zustand/react/shallow';
import { useDeviceStateStore } from '@/store/deviceState';
import { draftsIn } from '@/store/drafts';

export { startDraft } from '@/store/drafts';

export const useDrafts = () => useDeviceStateStore(useShallow((state) => draftsIn(state.values)));
