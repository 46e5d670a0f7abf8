import NetInfo from '@react-native-community/netinfo';

// Left on, the library would call a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `listener` whether the phone has a network, now and on each change. */
export const onNetworkChange = listener =>
  NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
