import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

// The system has one switch, and a screen may take over before the last one has let go.
let holders = 0;

/** Keeps the display on until the returned function is called. */
export function holdScreenAwake() {
  holders += 1;
  activateKeepAwake();
  return () => {
    holders -= 1;
    if (holders === 0) {
      deactivateKeepAwake();
    }
  };
}
