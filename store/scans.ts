import { createSlice } from '@reduxjs/toolkit';

export const scansSlice = createSlice({
  name: 'scans',
  initialState: {},
  reducers: {},
});
