import { memo } from 'react';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import Notice from '@/components/common/Notice';
import { formatCarDay, formatCarSecond } from '@/models/sentry/carClock';
import { countOf, joined } from '@/utils/text';
import { faultsIn, titleOf } from './words';

function SkippedNotice({ skipped }) {
  const times = skipped.map(({ startMs }) => formatCarSecond(startMs));
  return (
    <Notice
      tone="warning"
      title={`${countOf(skipped.length, 'minute')} skipped, at ${joined(times)}`}
      message={faultsIn(skipped)
        .map(fault => fault.reason)
        .join(' ')}
    />
  );
}

/** What happened and where, then what is wrong with the clips on show and with any that are skipped. */
function EventFacts({ event, segment }) {
  const { atMs, place, timeline } = event;
  const { skipped } = timeline;

  return (
    <>
      <Panel title={titleOf(event)}>
        <Caption variant="bodyMedium">
          {[`${formatCarDay(atMs)}, ${formatCarSecond(atMs)}`, place]
            .filter(Boolean)
            .join('\n')}
        </Caption>
      </Panel>
      {faultsIn([segment]).map(({ label, reason }) => (
        <Notice key={label} title={label} message={reason} />
      ))}
      {skipped.length > 0 && <SkippedNotice skipped={skipped} />}
    </>
  );
}

export default memo(EventFacts);
