import { useEffect, useState } from 'react';
import Spinner from '@/components/common/Spinner';
import { useGarage } from '@/hooks/garage';
import { useInspections } from '@/hooks/inspection';
import { suggestedDetails } from '@/models/inspection/inputs';
import DetailsForm from './DetailsForm';

export default function NewInspection({ navigation }) {
  const { vehicle } = useGarage();
  const { start } = useInspections();
  const [reportId, setReportId] = useState(null);

  // Leaves only once the form has gone, or it would ask about discarding what was just saved.
  useEffect(() => {
    if (reportId) {
      navigation.replace('Inspection', { reportId });
    }
  }, [navigation, reportId]);

  async function startAndStay(details) {
    setReportId(await start(details));
    return false;
  }

  return reportId ? (
    <Spinner />
  ) : (
    <DetailsForm details={suggestedDetails(vehicle)} onSave={startAndStay} />
  );
}
