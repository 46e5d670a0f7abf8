import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { onNetworkChange } from '@/device/network';
import { keepWatch } from '@/services/watchService';
import {
  beginLook,
  lookIn,
  networkChanged,
  selectNetworkUp,
} from '@/store/slices/liveSlice';
import useCarAccount from './useCarAccount';
import useGarage from './useGarage';

/** Follows the shown car on every screen, so that moving between screens asks nothing more. */
export default function useCarWatch() {
  const dispatch = useDispatch();
  const { vehicleId, isDemo } = useGarage().scope;
  const { linked } = useCarAccount();
  const networkUp = useSelector(selectNetworkUp);
  const watching = vehicleId !== null && !isDemo && linked && networkUp;

  useEffect(
    () => onNetworkChange(up => dispatch(networkChanged(up))),
    [dispatch],
  );

  useEffect(() => {
    if (watching) {
      return keepWatch({
        onArrive: () => dispatch(beginLook(vehicleId)),
        visit: () => dispatch(lookIn(vehicleId)),
      });
    }
  }, [dispatch, vehicleId, watching]);
}
