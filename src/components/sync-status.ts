import type { ColorName } from '@/constants/theme';
import type { SyncStatus } from '@/sync/use-sync';

import type { IconName } from './base/icon';

export const SYNC_STATUS_DISPLAY: Record<
  SyncStatus,
  { text: string; icon: IconName; color: ColorName }
> = {
  off: { text: 'Log stays on this phone', icon: 'phone-portrait-outline', color: 'textMuted' },
  syncing: { text: 'Syncing', icon: 'sync', color: 'accent' },
  synced: { text: 'Synced', icon: 'cloud-done-outline', color: 'success' },
  offline: { text: 'Will sync when online', icon: 'cloud-offline-outline', color: 'accent' },
  incomplete: {
    text: "Some items aren't backed up",
    icon: 'alert-circle-outline',
    color: 'danger',
  },
  refused: {
    text: "Premium isn't confirmed for this account",
    icon: 'alert-circle-outline',
    color: 'danger',
  },
};
