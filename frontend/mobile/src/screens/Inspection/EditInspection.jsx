import useInspection from '@/hooks/useInspection';
import DetailsForm from './DetailsForm';
import LoadedReport from './LoadedReport';

export default function EditInspection({ navigation, route }) {
  const { query, edit } = useInspection(route.params.reportId);

  return (
    <LoadedReport query={query}>
      {({ carName, vinEnd }) => (
        <DetailsForm
          carName={carName}
          vinEnd={vinEnd}
          submitLabel="Save"
          action={edit}
          onSaved={navigation.goBack}
        />
      )}
    </LoadedReport>
  );
}
