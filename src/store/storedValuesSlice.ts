import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: Record<string, unknown> = {};

export const storedValuesSlice = createSlice({
  name: 'storedValues',
  initialState,
  reducers: {
    storedValuesChanged: (state, action: PayloadAction<Record<string, unknown>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { storedValuesChanged } = storedValuesSlice.actions;
