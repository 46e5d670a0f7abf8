import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import FactLine from '@/components/common/FactLine';
import GroupHeading from '@/components/common/GroupHeading';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import Sheet from '@/components/common/Sheet';
import PageList from '@/components/layout/PageList';
import { space } from '@/config/theme';
import { useGarage } from '@/hooks/garage';
import { useSnapshots } from '@/hooks/history';
import { factsOf } from '@/models/history/snapshotWords';
import {
  DAY_AND_MONTH,
  formatClock,
  formatDate,
  localFormat,
} from '@/utils/time';
import NoSnapshots from './NoSnapshots';
import OlderHistoryPrompt from './OlderHistoryPrompt';
import SnapshotRow from './SnapshotRow';

const formatDay = localFormat({
  ...DAY_AND_MONTH,
  weekday: 'long',
  year: 'numeric',
});
const dayOf = ({ takenAtMs }) => formatDay(takenAtMs);
const keyOf = ({ takenAtMs }) => String(takenAtMs);

function SnapshotSheet({ snapshot, units, onDismiss }) {
  const { takenAtMs } = snapshot;
  return (
    <Sheet
      visible
      title={`${formatDate(takenAtMs)}, ${formatClock(takenAtMs)}`}
      onDismiss={onDismiss}
      actions={<ActionButton onPress={onDismiss}>Close</ActionButton>}
    >
      {factsOf(snapshot, units).map(([label, value]) => (
        <FactLine key={label} label={label} value={value} />
      ))}
    </Sheet>
  );
}

function SnapshotList({ pages, units, onOpen, onEndReached }) {
  const snapshots = pages.flatMap(page => page.items);
  const { nextCursor, olderLocked } = pages.at(-1);

  const renderSnapshot = ({ item, index }) => (
    <View style={styles.stack}>
      {(index === 0 || dayOf(item) !== dayOf(snapshots[index - 1])) && (
        <GroupHeading>{dayOf(item)}</GroupHeading>
      )}
      <SnapshotRow snapshot={item} units={units} onPress={() => onOpen(item)} />
    </View>
  );

  return (
    <PageList
      data={snapshots}
      keyExtractor={keyOf}
      renderItem={renderSnapshot}
      onEndReached={nextCursor === null ? undefined : onEndReached}
      empty={olderLocked ? null : <NoSnapshots />}
      footer={olderLocked && nextCursor === null && <OlderHistoryPrompt />}
    />
  );
}

function Snapshots() {
  const { settings } = useGarage();
  const query = useSnapshots();
  const [opened, setOpened] = useState(null);

  return (
    <>
      <Loaded query={query}>
        {({ pages }) => (
          <SnapshotList
            pages={pages}
            units={settings.units}
            onOpen={setOpened}
            onEndReached={() => query.fetchNextPage()}
          />
        )}
      </Loaded>
      {opened && (
        <SnapshotSheet
          snapshot={opened}
          units={settings.units}
          onDismiss={() => setOpened(null)}
        />
      )}
    </>
  );
}

export default needsCar(Snapshots, 'keep its snapshots');

const styles = StyleSheet.create({
  stack: { gap: space.gap },
});
