import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/components/common/ActionButton';
import DeleteButton from '@/components/forms/DeleteButton';
import ReadOnlyNotice from '@/components/forms/ReadOnlyNotice';
import { useGarage } from '@/hooks/garage';

/** Edit and delete, at the foot of a record's own screen. */
export default function RecordActions({ noun, id, formRoute, onDelete }) {
  const navigation = useNavigation();
  if (useGarage().scope.isDemo) {
    return <ReadOnlyNotice />;
  }
  return (
    <>
      <ActionButton
        icon="pencil-outline"
        onPress={() => navigation.navigate(formRoute, { id })}
      >
        {`Edit ${noun}`}
      </ActionButton>
      <DeleteButton
        noun={noun}
        onDelete={onDelete}
        onDeleted={navigation.goBack}
      />
    </>
  );
}
