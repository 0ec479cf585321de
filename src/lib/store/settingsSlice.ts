import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const settingsSchema = z.object({
  /** Lab mode is chosen per profile and cannot be the default. */
  defaultTrustMode: z.enum(['strict', 'tofu']),
  pollIntervalSeconds: z.int().min(10).max(300),
  isAppLockEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = {
  defaultTrustMode: 'tofu',
  pollIntervalSeconds: 30,
  isAppLockEnabled: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings,
  reducers: {
    updateSettings: (state, { payload }: PayloadAction<Partial<Settings>>) =>
      settingsSchema.parse({ ...state, ...payload }),
  },
});

export const { updateSettings } = settingsSlice.actions;
