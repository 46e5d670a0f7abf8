import { useNavigation } from '@react-navigation/native';
import Panel from '@/components/cards/Panel';
import TireDiagram from '@/components/cards/TireDiagram';
import CardHeading from './CardHeading';

export default function TiresCard(props) {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.navigate('Tires')}>
      <CardHeading>Cabin & Tires</CardHeading>
      <TireDiagram {...props} height={190} />
    </Panel>
  );
}
