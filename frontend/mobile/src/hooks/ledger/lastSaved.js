import { useDispatch, useSelector } from 'react-redux';
import { recordSaved } from '@/store/slices/lastSavedSlice';

/** `[id, setId]` of the 'trip', 'session' or 'expense' that the owner last saved. */
export function useLastSaved(noun) {
  const dispatch = useDispatch();
  return [
    useSelector(state => state.lastSaved[noun]),
    id => dispatch(recordSaved({ [noun]: id })),
  ];
}
