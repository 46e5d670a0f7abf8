import { createSignal } from '@/utils/signal';
import { phoneState } from '../../phoneState';

const network = phoneState('network', () => ({
  isConnected: true,
  changed: createSignal(),
}));

/** False plays airplane mode. */
export function setConnected(isConnected) {
  network.isConnected = isConnected;
  network.changed.emit({ isConnected });
}

export default {
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: network.isConnected });
    return network.changed.listen(listener);
  },
};
