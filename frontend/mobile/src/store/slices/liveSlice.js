import { createSlice } from '@reduxjs/toolkit';
import { outlasts } from '@/models/status/connectionNotice';
import { loadStoredStatus } from '@/services/storedStatusService';
import { visitCar } from '@/services/visitService';
import { wakeConfirmedCar } from '@/services/wakeService';

// `busy` is the owner's running action; `lastLook` is the reading that was stored when they arrived.
const UNVISITED = {
  busy: null,
  failure: null,
  foundResting: false,
  lastLook: null,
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
        ...UNVISITED,
        ...state.cars[vehicleId],
        ...changes,
      };
    },
  },
  selectors: {
    selectNetworkUp: state => state.networkUp,
    selectLiveCar: (state, vehicleId) => state.cars[vehicleId] ?? UNVISITED,
  },
});

const { noted } = liveSlice.actions;
export const { networkChanged } = liveSlice.actions;
export const { selectNetworkUp, selectLiveCar } = liveSlice.selectors;

export const beginLook = vehicleId => async dispatch => {
  const { reading } = await loadStoredStatus({ vehicleId, isDemo: false });
  dispatch(noted({ vehicleId, lastLook: reading }));
};

// Nobody asked, so there is nothing to explain.
const SILENT_UNLESS_ASKED = ['carSilent', 'withheld'];

/** A thunk creator whose thunk resolves to the kind of fault that it met, if any. */
const visitFor = (cause, visit) => vehicleId => async (dispatch, getState) => {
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
    const outcome = await visit(vehicleId, cause);
    const { failure } = car();
    note({
      failure: failure && outlasts(failure, outcome) ? failure : null,
      foundResting: cause === 'refresh' && outcome.carState !== 'online',
    });
    return null;
  } catch ({ kind, message, whileReading }) {
    const silent = !asked && SILENT_UNLESS_ASKED.includes(kind);
    note({ failure: silent ? null : { kind, message, whileReading } });
    return kind;
  } finally {
    if (asked) {
      note({ busy: null });
    }
  }
};

export const lookIn = visitFor('open', visitCar);
export const refresh = visitFor('refresh', visitCar);
export const wakeOnConfirmation = visitFor('wake', wakeConfirmedCar);
