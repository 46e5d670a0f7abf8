import { useNavigation } from '@react-navigation/native';
import GroupHeading from '@/components/common/GroupHeading';
import RecordRow from '@/components/common/RecordRow';
import LampPicture from '@/components/drawings/LampPicture';
import { COLOR_NAMES, SEVERITIES } from '@/models/lamps/catalogue';

export default function LampRows({ heading, lamps }) {
  const navigation = useNavigation();
  return (
    <>
      {lamps.length > 0 && <GroupHeading>{heading}</GroupHeading>}
      {lamps.map(lamp => (
        <RecordRow
          key={lamp.id}
          picture={<LampPicture lamp={lamp} size={56} />}
          title={lamp.name}
          notes={[`${COLOR_NAMES[lamp.color]} · ${SEVERITIES[lamp.severity]}`]}
          onPress={() => navigation.navigate('Lamp', { lampId: lamp.id })}
        />
      ))}
    </>
  );
}
