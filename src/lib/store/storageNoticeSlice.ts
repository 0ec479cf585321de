import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StorageNotice = 'dataQuarantined' | 'writeFailed' | null;

export const storageNoticeSlice = createSlice({
  name: 'storageNotice',
  initialState: null as StorageNotice,
  reducers: {
    setStorageNotice: (_state, { payload }: PayloadAction<StorageNotice>) => payload,
  },
});

export const { setStorageNotice } = storageNoticeSlice.actions;
