import { useState } from 'react';
import Caption from '@/components/common/Caption';
import ChoiceRow from '@/components/common/ChoiceRow';
import EmptyState from '@/components/common/EmptyState';
import RecordList from '@/components/common/RecordList';
import RecordRow from '@/components/common/RecordRow';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import { useStationRanking } from '@/hooks/ledger/charging';
import { formatKwh, formatTariff } from '@/utils/energy';
import { countOf } from '@/utils/text';
import { SITES } from './chargingWords';

const ORDERS = [
  { value: 'byCost', label: 'Cheapest' },
  { value: 'byUse', label: 'Most used' },
];

export default function Ranking({ switcher }) {
  const [order, setOrder] = useState('byCost');
  const query = useStationRanking();
  const ranking = query.currentData;

  return (
    <RecordList
      query={query}
      items={ranking?.[order]}
      header={
        <>
          {switcher}
          {ranking?.byUse.length > 0 && (
            <>
              <Caption variant="bodyMedium">
                Every station that this car has used, with the average that you
                paid.
              </Caption>
              <ChoiceRow
                label="Order"
                options={ORDERS}
                value={order}
                onChange={setOrder}
              />
            </>
          )}
        </>
      }
      renderRecord={(station, index) => (
        <RecordRow
          icon={SITES[station.siteType].icon}
          title={`${index + 1}. ${station.name}`}
          figure={
            station.pricePerKwh === null ? 'Unpriced' : formatTariff(station)
          }
          notes={[
            `${countOf(station.count, 'session')} · ${formatKwh(station.kwh)}`,
          ]}
        />
      )}
      empty={
        ranking ? (
          <EmptyState
            icon="podium"
            title="Nothing to rank yet"
            message="A session is ranked once it has a place or a station name."
          />
        ) : (
          <UpgradePrompt
            title="Station ranking"
            message="Upgrade to see where you charge cheapest, and most often."
          />
        )
      }
      footer={
        ranking?.unnamedCount > 0 && (
          <Caption>{`Not ranked: ${countOf(ranking.unnamedCount, 'session')} with no place or station name.`}</Caption>
        )
      }
    />
  );
}
