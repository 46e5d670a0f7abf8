import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FactLine from '@/components/common/FactLine';
import LinkRow from '@/components/common/LinkRow';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import Page from '@/components/layout/Page';
import ChargingLines from '@/components/ledger/ChargingLines';
import EarlierMonthsPrompt from '@/components/ledger/EarlierMonthsPrompt';
import MonthStepper from '@/components/ledger/MonthStepper';
import { useGarage } from '@/hooks/garage';
import { useMonth } from '@/hooks/ledger/month';
import { useStatement } from '@/hooks/ledger/statement';
import { estimatesMatter } from '@/models/ledger/charging/totals';
import { describeComparison } from '@/models/ledger/statement/comparison';
import { formatKwh, formatTariff } from '@/utils/energy';
import { formatSubtotals } from '@/utils/money';
import { about } from '@/utils/text';
import { formatDistance } from '@/utils/units';
import Payback from './Payback';
import SavingsCard from './SavingsCard';
import { caveatOf } from './statementWords';

function Savings({ statement: { charging, comparison, versus } }) {
  const navigation = useNavigation();
  const { vehicle } = useGarage();
  if (!comparison) {
    return (
      <Panel title={`What does ${vehicle.displayName} save you?`}>
        <Caption variant="bodyMedium">
          Enter your gasoline price and the economy of a car to compare with.
        </Caption>
        <ActionButton onPress={() => navigation.navigate('Comparison')}>
          Set up comparison
        </ActionButton>
      </Panel>
    );
  }
  return (
    versus && (
      <SavingsCard
        carName={vehicle.displayName}
        currency={comparison.currency}
        isEstimate={estimatesMatter(charging)}
        {...versus}
      />
    )
  );
}

function PriceQuestion({ remainder, isMainAction }) {
  const navigation = useNavigation();
  const kwh = formatKwh(remainder.kwh);
  return (
    <Panel title="What do you pay away from home?">
      <Caption variant="bodyMedium">
        {remainder.needsPrice
          ? `The savings cannot be worked out until ${kwh} of charging has a price.`
          : `For now, ${kwh} of charging counts at ${formatTariff(remainder)}.`}
      </Caption>
      <ActionButton
        mode={isMainAction ? 'contained' : 'outlined'}
        onPress={() => navigation.navigate('AwayPrice')}
      >
        Enter your usual price
      </ActionButton>
    </Panel>
  );
}

function MonthFigures({ statement }) {
  const navigation = useNavigation();
  const { settings, scope } = useGarage();
  const { charging, remainder, prices, energyExpenses, comparison } = statement;
  const caveat = remainder.needsPrice ? null : caveatOf(statement);
  const isEstimate = estimatesMatter(charging) && !remainder.needsPrice;
  const editComparison = () => navigation.navigate('Comparison');

  return (
    <>
      <Savings statement={statement} />
      {remainder.kwh > 0 && !prices.awayIsStated && !scope.isDemo && (
        <PriceQuestion
          remainder={remainder}
          isMainAction={comparison !== null}
        />
      )}
      <Panel>
        <FactLine
          strong
          label="Distance"
          value={formatDistance(statement.distanceKm, settings.units)}
        />
        <Divider />
        <ChargingLines totals={charging} remainder={remainder} />
        {energyExpenses.length > 0 && (
          <FactLine
            label="Charging expenses"
            value={formatSubtotals(energyExpenses)}
          />
        )}
        <FactLine
          strong
          label="Energy cost"
          value={about(isEstimate, formatSubtotals(statement.evCosts))}
        />
        {caveat && <Caption>{caveat}</Caption>}
      </Panel>
      {comparison && (
        <>
          <Payback
            payback={statement.payback}
            comparison={comparison}
            isEstimate={isEstimate}
            onEdit={editComparison}
          />
          <LinkRow
            icon="gas-station-outline"
            title="Gasoline comparison"
            description={describeComparison(comparison, settings)}
            onPress={editComparison}
          />
        </>
      )}
      <LinkRow
        icon="ev-station"
        title="Price away from home"
        description={
          prices.awayIsStated ? formatTariff(prices.away) : 'Not set'
        }
        onPress={() => navigation.navigate('AwayPrice')}
      />
    </>
  );
}

function Statement({ route }) {
  const stepper = useMonth(route.params?.month);
  return (
    <Page>
      <MonthStepper {...stepper} />
      <Loaded query={useStatement(stepper.month)}>
        {statement =>
          statement ? (
            <MonthFigures statement={statement} />
          ) : (
            <EarlierMonthsPrompt />
          )
        }
      </Loaded>
    </Page>
  );
}

export default needsCar(Statement, 'see what it saves against gasoline');
