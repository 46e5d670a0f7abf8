import { useState } from 'react';
import { RadioButton } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';
import Sheet from '@/components/common/Sheet';
import { FIGURE_NAMES } from '@/models/hud/figures/arrange';

const SLOTS = [
  { value: 0, label: 'Left' },
  { value: 1, label: 'Right' },
];

export default function FigureSheet({ choices, onDismiss }) {
  const [slot, setSlot] = useState(0);
  return (
    <Sheet
      visible
      title="Large figures"
      onDismiss={onDismiss}
      actions={
        <ActionButton mode="outlined" onPress={onDismiss}>
          Done
        </ActionButton>
      }
    >
      <ChoiceRow label="Side" options={SLOTS} value={slot} onChange={setSlot} />
      <RadioButton.Group
        value={choices.figureIds[slot]}
        onValueChange={id => choices.chooseFigure(slot, id)}
      >
        {Object.entries(FIGURE_NAMES).map(([id, name]) => (
          <RadioButton.Item key={id} mode="android" value={id} label={name} />
        ))}
      </RadioButton.Group>
      <Caption>
        Automatic shows the range, and the charge on arrival when the car’s
        navigation has a destination. It also stands in for a figure that is not
        known.
      </Caption>
    </Sheet>
  );
}
