import { useDispatch, useSelector } from 'react-redux';
import { connectionNotice } from '@/models/status/connectionNotice';
import {
  refresh,
  selectLiveCar,
  selectNetworkUp,
  wakeOnConfirmation,
} from '@/store/slices/liveSlice';
import useCarAccount from './useCarAccount';

/** How the link to a car stands, and what the owner can do with it. */
export default function useLiveCar({ id, isDemo }, nowMs) {
  const dispatch = useDispatch();
  const { account } = useCarAccount();
  const networkUp = useSelector(selectNetworkUp);
  const { failure, ...live } = useSelector(state => selectLiveCar(state, id));
  const notice =
    isDemo || !account
      ? null
      : connectionNotice({ networkUp, account, failure, nowMs });

  return {
    ...live,
    notice,
    canAsk: !notice?.blocksRequests,
    refresh: () => dispatch(refresh(id)),
    confirmWake: () => dispatch(wakeOnConfirmation(id)),
  };
}
