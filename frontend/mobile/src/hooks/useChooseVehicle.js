import { chooseVehicle } from '@/services/garageService';
import useAction from './useAction';

export default function useChooseVehicle() {
  return useAction(chooseVehicle);
}
