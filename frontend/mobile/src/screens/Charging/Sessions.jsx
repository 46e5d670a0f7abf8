import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import EmptyState from '@/components/common/EmptyState';
import FactLine from '@/components/common/FactLine';
import RecordList from '@/components/common/RecordList';
import RecordRow from '@/components/common/RecordRow';
import ChargingLines from '@/components/ledger/ChargingLines';
import EarlierMonthsPrompt from '@/components/ledger/EarlierMonthsPrompt';
import ListActions from '@/components/ledger/ListActions';
import MonthStepper from '@/components/ledger/MonthStepper';
import useNow from '@/hooks/common/useNow';
import { useSessions } from '@/hooks/ledger/charging';
import { useMonth } from '@/hooks/ledger/month';
import { describeTimes, originLabel } from '@/models/ledger/trips/origin';
import { formatKwh } from '@/utils/energy';
import { formatSubtotals } from '@/utils/money';
import { formatMonth } from '@/utils/month';
import { countOf } from '@/utils/text';
import { formatCost, placeName, SITES } from './chargingWords';

function MonthTotals({ totals }) {
  return (
    <Panel>
      <ChargingLines totals={totals} />
      <Divider />
      <FactLine
        strong
        label={`Total · ${formatKwh(totals.kwh)}`}
        value={formatSubtotals(totals.costs)}
      />
      {totals.unpricedCount > 0 && (
        <Caption>
          {`${countOf(totals.unpricedCount, 'session is', 'sessions are')} unpriced (${formatKwh(totals.unpricedKwh)}). Open one to give it a place or a cost.`}
        </Caption>
      )}
    </Panel>
  );
}

export default function Sessions({ switcher }) {
  const navigation = useNavigation();
  const stepper = useMonth();
  const { query, items, totals, locked } = useSessions(stepper.month);
  const nowMs = useNow();

  return (
    <RecordList
      query={query}
      items={items}
      header={
        <>
          {switcher}
          <MonthStepper {...stepper} />
          {totals?.count > 0 && <MonthTotals totals={totals} />}
          <ListActions noun="session" formRoute="SessionForm" />
        </>
      }
      renderRecord={session => (
        <RecordRow
          icon={SITES[session.siteType].icon}
          title={placeName(session)}
          figure={formatCost(session)}
          notes={[
            describeTimes(session, nowMs),
            [
              SITES[session.siteType].label,
              formatKwh(session.kwh),
              originLabel(session),
            ].join(' · '),
          ]}
          onPress={() => navigation.navigate('Session', { id: session.id })}
        />
      )}
      empty={
        locked ? (
          <EarlierMonthsPrompt />
        ) : (
          <EmptyState
            icon="ev-station"
            title={`No charging in ${formatMonth(stepper.month)}`}
            message="Open the app during or after a charge and it appears here. Add your home under Places to have it priced."
          />
        )
      }
    />
  );
}
