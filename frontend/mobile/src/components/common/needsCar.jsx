import { useGarage } from '@/hooks/garage';
import NoCarState from './NoCarState';

/** Shows a screen only while there is a car, and afresh for each car. `purpose` ends "Connect your car to …". */
export default function needsCar(Screen, purpose) {
  return function WithCar(props) {
    const { vehicle } = useGarage();
    return vehicle ? (
      <Screen key={vehicle.id} {...props} />
    ) : (
      <NoCarState message={`Connect your car to ${purpose}.`} />
    );
  };
}
