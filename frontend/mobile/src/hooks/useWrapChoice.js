import { chooseWrap } from '@/services/wrapService';
import useAction from './useAction';
import useGarage from './useGarage';

/** The action that puts a wrap, by id, on the shown car. */
export default function useWrapChoice() {
  const { scope } = useGarage();
  return useAction(wrapId => chooseWrap(scope, wrapId));
}
