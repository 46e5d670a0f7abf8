import { createSlice } from '@reduxjs/toolkit';
import { outlasts } from '@/models/status/connectionNotice';
import { pollCar } from '@/services/status/carPollService';
import { loadStoredStatus } from '@/services/status/storedStatusService';
import { wakeConfirmedCar } from '@/services/status/wakeService';
import { explain } from '@/utils/errors';

// `busy` is the owner's running action; `readingOnOpen` is the reading that was stored when they arrived.
const NOT_POLLED = {
  busy: null,
  failure: null,
  foundResting: false,
  readingOnOpen: null,
};

/** What is going on between the app and each car right now. None of it is stored. */
export const liveSlice = createSlice({
  name: 'live',
  initialState: { networkUp: true, cars: {} },
  reducers: {
    networkChanged(state, { payload }) {
      state.networkUp = payload;
    },
    noted(state, { payload: { vehicleId, ...changes } }) {
      state.cars[vehicleId] = {
        ...NOT_POLLED,
        ...state.cars[vehicleId],
        ...changes,
      };
    },
  },
  selectors: {
    selectNetworkUp: state => state.networkUp,
    selectLiveCar: (state, vehicleId) => state.cars[vehicleId] ?? NOT_POLLED,
  },
});

const { noted } = liveSlice.actions;
export const { networkChanged } = liveSlice.actions;
export const { selectNetworkUp, selectLiveCar } = liveSlice.selectors;

export const rememberReadingOnOpen = vehicleId => async dispatch => {
  const { reading } = await loadStoredStatus({ vehicleId, isDemo: false });
  dispatch(noted({ vehicleId, readingOnOpen: reading }));
};

// Nobody asked, so there is nothing to explain.
const SILENT_UNLESS_ASKED = ['carSilent', 'withheld'];

/** A thunk creator whose thunk resolves to the kind of error that it met, if any. */
const thunkFor =
  (cause, pollOnce) => vehicleId => async (dispatch, getState) => {
    const car = () => selectLiveCar(getState(), vehicleId);
    const note = changes => dispatch(noted({ vehicleId, ...changes }));
    const asked = cause !== 'open';
    if (car().busy) {
      return null;
    }
    if (asked) {
      note({ busy: cause, failure: null, foundResting: false });
    }
    try {
      const outcome = await pollOnce(vehicleId, cause);
      const { failure } = car();
      note({
        failure: failure && outlasts(failure, outcome) ? failure : null,
        foundResting: cause === 'refresh' && outcome.carState !== 'online',
      });
      return null;
    } catch (error) {
      const { kind, whileReading } = error;
      const message = explain(error);
      const silent = !asked && SILENT_UNLESS_ASKED.includes(kind);
      note({ failure: silent ? null : { kind, message, whileReading } });
      return kind;
    } finally {
      if (asked) {
        note({ busy: null });
      }
    }
  };

export const poll = thunkFor('open', pollCar);
export const refresh = thunkFor('refresh', pollCar);
export const wakeOnConfirmation = thunkFor('wake', wakeConfirmedCar);
