import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useUnreadAlertCount(): number {
  return useStore(useServices().alerts.store, (state) => state.unreadCount);
}
