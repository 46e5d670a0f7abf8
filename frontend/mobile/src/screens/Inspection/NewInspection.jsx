import useGarage from '@/hooks/useGarage';
import useInspections from '@/hooks/useInspections';
import { suggestedDetails } from '@/models/inspection/inputs';
import DetailsForm from './DetailsForm';

export default function NewInspection({ navigation }) {
  const { vehicle } = useGarage();
  const { start } = useInspections();

  return (
    <DetailsForm
      {...suggestedDetails(vehicle)}
      submitLabel="Start inspection"
      action={start}
      onSaved={reportId => navigation.replace('Inspection', { reportId })}
    />
  );
}
