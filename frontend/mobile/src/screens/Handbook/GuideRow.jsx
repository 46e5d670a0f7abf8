import { useNavigation } from '@react-navigation/native';
import LinkRow from '@/components/common/LinkRow';

export default function GuideRow({ guide }) {
  const navigation = useNavigation();
  return (
    <LinkRow
      title={guide.title}
      description={guide.summary}
      onPress={() => navigation.push('Guide', { guideId: guide.id })}
    />
  );
}
