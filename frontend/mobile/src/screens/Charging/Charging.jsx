import { useState } from 'react';
import ChoiceRow from '@/components/common/ChoiceRow';
import needsCar from '@/components/common/needsCar';
import Places from './Places';
import Ranking from './Ranking';
import Sessions from './Sessions';

const VIEWS = { Sessions, Places, Ranking };
const OPTIONS = Object.keys(VIEWS).map(name => ({ value: name, label: name }));

function Charging() {
  const [shown, setShown] = useState('Sessions');
  const List = VIEWS[shown];
  return (
    <List
      switcher={
        <ChoiceRow
          label="Show"
          options={OPTIONS}
          value={shown}
          onChange={setShown}
        />
      }
    />
  );
}

export default needsCar(Charging, 'track what its charging costs');
