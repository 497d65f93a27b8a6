import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LiveOperation, LivePosition} from '../../tracking/trackerTypes';

interface LiveState {
  operation: LiveOperation | null;
  position: LivePosition | null;
}

const initialState: LiveState = {operation: null, position: null};

/** Mirrors the tracker, which is the only source of these actions. */
export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    setLiveOperation(state, action: PayloadAction<LiveOperation | null>) {
      state.operation = action.payload;
    },
    setLivePosition(state, action: PayloadAction<LivePosition>) {
      state.position = action.payload;
    },
  },
  selectors: {
    selectLiveOperation: state => state.operation,
    selectLivePosition: state => state.position,
    /** Null when no operation is active. */
    selectLiveCount: state =>
      state.operation?.record.operation.finalCount ?? null,
  },
});

export const {setLiveOperation, setLivePosition} = liveSlice.actions;
export const {selectLiveCount, selectLiveOperation, selectLivePosition} =
  liveSlice.selectors;
