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
import SavedNotice from '@/components/ledger/SavedNotice';
import useNow from '@/hooks/common/useNow';
import { useSession, useSessions } from '@/hooks/ledger/charging';
import { useMonth } from '@/hooks/ledger/month';
import { estimatesMatter } from '@/models/ledger/charging/totals';
import { describeTimes, originLabel } from '@/models/ledger/trips/origin';
import { formatKwh } from '@/utils/energy';
import { formatSubtotals } from '@/utils/money';
import { formatMonth, monthOf } from '@/utils/month';
import { about, countOf } from '@/utils/text';
import {
  describeShare,
  formatCost,
  formatEnergy,
  placeName,
  SITES,
} from './chargingWords';
import PlaceQuestion from './PlaceQuestion';

function MonthTotals({ totals, remainder, costs }) {
  const isEstimate = estimatesMatter(totals) && !remainder.needsPrice;
  return (
    <Panel>
      <ChargingLines totals={totals} remainder={remainder} />
      <Divider />
      <FactLine
        strong
        label={`Total · ${formatKwh(totals.kwh)}`}
        value={about(isEstimate, formatSubtotals(costs))}
      />
      {remainder.needsPrice && (
        <Caption>
          {`${countOf(totals.unpricedCount, 'session is', 'sessions are')} unpriced. Open one to give it a place or a cost.`}
        </Caption>
      )}
    </Panel>
  );
}

const describeSaved = ({ kwh, startAtMs }) =>
  `Its ${formatKwh(kwh)} count in ${formatMonth(monthOf(startAtMs))}.`;

export default function Sessions({ switcher }) {
  const navigation = useNavigation();
  const stepper = useMonth();
  const { month } = stepper;
  const list = useSessions(month);
  const { query, items, totals, locked } = list;
  const nowMs = useNow();

  return (
    <RecordList
      query={query}
      items={items}
      header={
        <>
          {switcher}
          <MonthStepper {...stepper} />
          {totals?.count > 0 && <MonthTotals {...list} />}
          <ListActions noun="session" formRoute="SessionForm" month={month} />
          <SavedNotice
            noun="session"
            formRoute="SessionForm"
            useRecord={useSession}
            list={list}
            describe={describeSaved}
          />
          {items && (
            <PlaceQuestion sessions={items} onConfirm={list.confirmPlace} />
          )}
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
              formatEnergy(session),
              originLabel(session),
            ].join(' · '),
            describeShare(session, month),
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
            title={`No charging in ${formatMonth(month)}`}
            message="A charge appears here the next time that you open the app while the car is awake. Add your home under Places to have it priced."
          />
        )
      }
    />
  );
}
