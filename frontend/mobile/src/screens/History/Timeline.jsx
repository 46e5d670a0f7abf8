import { Fragment, useState } from 'react';
import ActionButton from '@/components/common/ActionButton';
import GroupHeading from '@/components/common/GroupHeading';
import EventRow from './EventRow';
import { nameDaysOf } from './periodWords';

// A full day, or the whole week of a car that is rarely read.
const EVENTS_AT_FIRST = 12;

export default function Timeline({ history, units }) {
  const [showsAll, setShowsAll] = useState(false);
  const { nowMs, timeline } = history;
  const { events, geofences, openTripIds } = timeline;
  const shown = showsAll ? events : events.slice(0, EVENTS_AT_FIRST);
  const headings = shown.map(event => nameDaysOf(event, nowMs));

  return (
    <>
      {shown.map((event, index) => (
        <Fragment key={index}>
          {headings[index] !== headings[index - 1] && (
            <GroupHeading>{headings[index]}</GroupHeading>
          )}
          <EventRow
            event={event}
            context={{ geofences, openTripIds, units, nowMs }}
          />
        </Fragment>
      ))}
      {shown.length < events.length && (
        <ActionButton mode="outlined" onPress={() => setShowsAll(true)}>
          {`Show ${events.length - shown.length} more`}
        </ActionButton>
      )}
    </>
  );
}
