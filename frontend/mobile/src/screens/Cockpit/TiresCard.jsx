import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Panel from '@/components/cards/Panel';
import TireDiagram from '@/components/cards/TireDiagram';
import CardHeading from './CardHeading';

function TiresCard(props) {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => navigation.navigate('Tires')}>
      <CardHeading>Cabin & Tires</CardHeading>
      <TireDiagram {...props} height={190} />
    </Panel>
  );
}

// Cockpit renders with each tick of its clock, and the drawing need not.
export default memo(TiresCard);
