import { createSlice } from '@reduxjs/toolkit';

/** The id of the trip, session and expense that the owner last saved, by those nouns. */
export const lastSavedSlice = createSlice({
  name: 'lastSaved',
  initialState: {},
  reducers: {
    recordSaved: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { recordSaved } = lastSavedSlice.actions;
