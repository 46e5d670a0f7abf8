import { groups, sum } from 'd3-array';
import { useMemo, useState } from 'react';
import { Text } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';
import EmptyState from '@/components/common/EmptyState';
import GroupHeading from '@/components/common/GroupHeading';
import Notice from '@/components/common/Notice';
import RecordRow from '@/components/common/RecordRow';
import PageList from '@/components/layout/PageList';
import { formatCarDay, formatCarMinute } from '@/models/sentry/carClock';
import { countOf, joined } from '@/utils/text';
import { DAY_MS } from '@/utils/time';
import { KINDS, titleOf } from './words';

const ALL = { value: 'all', label: 'All' };

const kindsAmong = events =>
  Object.entries(KINDS)
    .filter(([kind]) => events.some(event => event.kind === kind))
    .map(([value, { label }]) => ({ value, label }));

const underDayHeadings = events =>
  groups(events, ({ atMs }) => atMs - (atMs % DAY_MS)).flatMap(
    ([dayMs, ofDay]) => [{ id: `day-${dayMs}`, dayMs }, ...ofDay],
  );

function footageOf({ encrypted, segmentCount }) {
  if (segmentCount === 0) {
    return 'No video';
  }
  return encrypted ? 'Encrypted' : `About ${segmentCount} min`;
}

function EventRow({ event, onOpen }) {
  const { icon, label } = KINDS[event.kind];
  const footage = footageOf(event);
  return (
    <RecordRow
      icon={event.encrypted ? 'lock-outline' : icon}
      title={titleOf(event)}
      figure={formatCarMinute(event.atMs)}
      notes={[event.place, event.reason ? `${label} · ${footage}` : footage]}
      onPress={() => onOpen(event.id)}
    />
  );
}

function LeftOutNotice({ folder: { unnamedVideos, unreadFolders } }) {
  const parts = [
    unnamedVideos > 0 &&
      `${countOf(unnamedVideos, 'video')} with no time and camera in the name`,
    unreadFolders > 0 &&
      `${countOf(unreadFolders, 'folder')} that could not be read`,
  ].filter(Boolean);
  return parts.length > 0 ? (
    <Notice tone="warning" message={`Left out: ${joined(parts)}.`} />
  ) : null;
}

export default function EventList({ folder, chooser, onOpen }) {
  const { name, events } = folder;
  const [wanted, setWanted] = useState(ALL.value);
  const kinds = kindsAmong(events);
  const kind = kinds.some(({ value }) => value === wanted) ? wanted : ALL.value;
  const rows = useMemo(
    () =>
      underDayHeadings(
        events.filter(event => kind === ALL.value || event.kind === kind),
      ),
    [events, kind],
  );
  const clipCount = sum(events, event => event.clipCount);

  return (
    <PageList
      data={rows}
      keyExtractor={row => row.id}
      getItemType={row => (row.kind ? 'event' : 'day')}
      renderItem={({ item }) =>
        item.kind ? (
          <EventRow event={item} onOpen={onOpen} />
        ) : (
          <GroupHeading>{formatCarDay(item.dayMs)}</GroupHeading>
        )
      }
      header={
        <>
          <Text variant="titleMedium">{name}</Text>
          <Caption variant="bodyMedium">
            {`${countOf(events.length, 'event')} · ${countOf(clipCount, 'clip')}`}
          </Caption>
          {chooser}
          <LeftOutNotice folder={folder} />
          {kinds.length > 1 && (
            <ChoiceRow
              label="Kind of event"
              options={[ALL, ...kinds]}
              value={kind}
              onChange={setWanted}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          icon="folder-search-outline"
          title="No clips in this folder"
          message="Look for a folder named TeslaCam on the car’s drive. If the clips came as a zip, unpack it first."
        />
      }
    />
  );
}
