import { useState } from 'react';
import needsCar from '@/components/common/needsCar';
import Places from './Places';
import Ranking from './Ranking';
import Sessions from './Sessions';
import Tabs from './Tabs';

const VIEWS = { Sessions, Places, Ranking };

function Charging() {
  const [shown, setShown] = useState('Sessions');
  const List = VIEWS[shown];
  return (
    <List
      switcher={
        <Tabs names={Object.keys(VIEWS)} shown={shown} onShow={setShown} />
      }
    />
  );
}

export default needsCar(Charging, 'track what its charging costs');
