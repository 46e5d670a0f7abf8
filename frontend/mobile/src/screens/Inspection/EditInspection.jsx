import { useInspection } from '@/hooks/inspection';
import DetailsForm from './DetailsForm';
import LoadedReport from './LoadedReport';

export default function EditInspection({ route }) {
  const { query, edit } = useInspection(route.params.reportId);

  return (
    <LoadedReport query={query}>
      {report => <DetailsForm details={report} onSave={edit} />}
    </LoadedReport>
  );
}
