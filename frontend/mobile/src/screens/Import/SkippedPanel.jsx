import { useState } from 'react';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import { describeSkipped } from '@/models/import/importWords';

const FIRST_LINES = 5;
const MORE_LINES = 50;

export default function SkippedPanel({ files }) {
  const [count, setCount] = useState(FIRST_LINES);
  const lines = describeSkipped(files);
  return (
    lines.length > 0 && (
      <Panel title="Will be skipped">
        {lines.slice(0, count).map((line, index) => (
          <Caption key={index} variant="bodyMedium">
            {line}
          </Caption>
        ))}
        {lines.length > count && (
          <ActionButton
            mode="text"
            onPress={() => setCount(count + MORE_LINES)}
          >
            Show more
          </ActionButton>
        )}
      </Panel>
    )
  );
}
