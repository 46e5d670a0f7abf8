import { memo } from 'react';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import Notice from '@/components/common/Notice';
import { formatCarDay, formatCarSecond } from '@/models/sentry/carClock';
import { joined } from '@/utils/text';
import { faultsIn, formatPosition, titleOf } from './words';

const LEAD_IN_S = 5;

function SkippedNotice({ skipped }) {
  const times = skipped.map(({ startMs }) => formatCarSecond(startMs));
  return (
    <Notice
      tone="warning"
      title={`The footage from ${joined(times)} is skipped`}
      message={faultsIn(skipped)
        .map(fault => fault.reason)
        .join(' ')}
    />
  );
}

/** What happened and where, then what is wrong with the clips on show and with any that are skipped. */
function EventFacts({ event, segment, onSeek }) {
  const { atMs, place, timeline } = event;
  const { triggerS, skipped } = timeline;

  return (
    <>
      <Panel title={titleOf(event)}>
        <Caption variant="bodyMedium">
          {[`${formatCarDay(atMs)}, ${formatCarSecond(atMs)}`, place]
            .filter(Boolean)
            .join('\n')}
        </Caption>
        {triggerS !== null && (
          <ActionButton
            mode="outlined"
            icon="target"
            onPress={() => onSeek(triggerS - LEAD_IN_S)}
          >
            {`Jump to the event at ${formatPosition(triggerS)}`}
          </ActionButton>
        )}
      </Panel>
      {faultsIn([segment]).map(({ label, reason }) => (
        <Notice key={label} title={label} message={reason} />
      ))}
      {skipped.length > 0 && <SkippedNotice skipped={skipped} />}
    </>
  );
}

export default memo(EventFacts);
