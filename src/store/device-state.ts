import { z } from 'zod';

import { entitlementSchema, FREE_ENTITLEMENT } from '@/domain/entitlement';

import type { Storage } from './storage';
import { createStoredValue, type StoredValue } from './stored-value';

const settingsSchema = z.object({
  restAlertsOn: z.boolean(),
  /** The unreadable storage keys that the user has already been told about. */
  reportedKeys: z.array(z.string()),
});

/** The cached store entitlement. */
const purchaseSchema = entitlementSchema.extend({ receipt: z.string().nullable() });

const accountSchema = z.object({
  uid: z.string(),
  email: z.string(),
  provider: z.enum(['password', 'google']),
  entitlement: entitlementSchema,
});

const authSchema = z.object({ account: accountSchema.nullable() });

const syncCursorSchema = z.object({
  /** The account that this phone's log last synced with. It outlives signing out. */
  accountUid: z.string().nullable(),
  since: z.string().nullable(),
});

export type Account = z.infer<typeof accountSchema>;

export interface DeviceState {
  settings: StoredValue<z.infer<typeof settingsSchema>>;
  purchase: StoredValue<z.infer<typeof purchaseSchema>>;
  auth: StoredValue<z.infer<typeof authSchema>>;
  syncCursor: StoredValue<z.infer<typeof syncCursorSchema>>;
}

export function createDeviceState(storage: Storage): DeviceState {
  return {
    settings: createStoredValue(storage, 'settings', settingsSchema, {
      restAlertsOn: true,
      reportedKeys: [],
    }),
    purchase: createStoredValue(storage, 'purchase', purchaseSchema, {
      ...FREE_ENTITLEMENT,
      receipt: null,
    }),
    auth: createStoredValue(storage, 'auth', authSchema, { account: null }),
    syncCursor: createStoredValue(storage, 'syncCursor', syncCursorSchema, {
      accountUid: null,
      since: null,
    }),
  };
}
