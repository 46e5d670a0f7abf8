import { createSlice } from '@reduxjs/toolkit';
import { clock } from '@/device/clock';
import { outlasts } from '@/models/status/connectionNotice';
import { isAskedFor } from '@/models/status/readPolicy';
import { pollCar } from '@/services/status/carPollService';
import { pollOnOpening } from '@/services/status/openingService';
import { loadStoredStatus } from '@/services/status/storedStatusService';
import {
  resumeWake,
  unfinishedWakeAtMs,
  wakeConfirmedCar,
} from '@/services/status/wakeService';
import { explain } from '@/utils/errors';

// `busy` is the owner's running action; `readingOnOpen` is the reading that was stored when they arrived.
const NOT_POLLED = {
  busy: null,
  isReading: false,
  wakeStartedAtMs: null,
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
    carChanged(state, { payload: { vehicleId, ...changes } }) {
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

const { carChanged } = liveSlice.actions;
export const { networkChanged } = liveSlice.actions;
export const { selectNetworkUp, selectLiveCar } = liveSlice.selectors;

// Nobody asked, so there is nothing to explain.
const SILENT_UNLESS_ASKED = ['carSilent', 'withheld'];

/** Runs `pollOnce(onRead)`, and shows its progress and its outcome. Resolves to the kind of error that it met, if any. */
const showPoll =
  ({ vehicleId, cause, wakeStartedAtMs = null }, pollOnce) =>
  async (dispatch, getState) => {
    const car = () => selectLiveCar(getState(), vehicleId);
    const show = changes => dispatch(carChanged({ vehicleId, ...changes }));
    const asked = isAskedFor(cause);
    // An opening waits its turn, since the running action may date from hours ago.
    if (car().busy && cause !== 'opening') {
      return null;
    }
    if (asked) {
      show({
        busy: cause,
        wakeStartedAtMs,
        failure: null,
        foundResting: false,
      });
    }
    try {
      const outcome = await pollOnce(() => show({ isReading: true }));
      const { failure } = car();
      show({
        failure: failure && outlasts(failure, outcome) ? failure : null,
        foundResting: cause === 'refresh' && outcome.carState !== 'online',
      });
      return null;
    } catch (error) {
      const { kind, whileReading } = error;
      const message = explain(error);
      const silent = !asked && SILENT_UNLESS_ASKED.includes(kind);
      show({ failure: silent ? null : { kind, message, whileReading } });
      return kind;
    } finally {
      show({
        isReading: false,
        ...(asked && { busy: null, wakeStartedAtMs: null }),
      });
    }
  };

const pollFor = cause => vehicleId =>
  showPoll({ vehicleId, cause }, onRead => pollCar(vehicleId, cause, onRead));

export const poll = pollFor('open');
export const carShown = pollFor('opening');
export const refresh = pollFor('refresh');

export const wakeOnConfirmation = vehicleId =>
  showPoll({ vehicleId, cause: 'wake', wakeStartedAtMs: clock.now() }, onRead =>
    wakeConfirmedCar(vehicleId, onRead),
  );

const resumeWaking = (vehicleId, sentAtMs) =>
  showPoll({ vehicleId, cause: 'wake', wakeStartedAtMs: sentAtMs }, onRead =>
    resumeWake(vehicleId, sentAtMs, onRead),
  );

export const appOpened = () => dispatch =>
  pollOnOpening(async vehicleId => {
    const [{ reading }, wakeSentAtMs] = await Promise.all([
      loadStoredStatus({ vehicleId, isDemo: false }),
      unfinishedWakeAtMs(vehicleId),
    ]);
    dispatch(carChanged({ vehicleId, readingOnOpen: reading }));
    await dispatch(
      wakeSentAtMs === null
        ? carShown(vehicleId)
        : resumeWaking(vehicleId, wakeSentAtMs),
    );
  });
