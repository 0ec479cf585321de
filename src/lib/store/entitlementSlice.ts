import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Entitlement } from '../entitlement/EntitlementStore';

export const entitlementSchema: z.ZodType<Entitlement | null> = z
  .object({ active: z.boolean(), expiresAt: z.string().nullable(), lastVerifiedAt: z.string() })
  .nullable();

/** The store's last answer. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: null as Entitlement | null,
  reducers: {
    cacheEntitlement: (_state, { payload }: PayloadAction<Entitlement>) => payload,
  },
});

export const { cacheEntitlement } = entitlementSlice.actions;
