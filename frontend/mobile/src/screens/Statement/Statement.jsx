import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FactLine from '@/components/common/FactLine';
import LinkRow from '@/components/common/LinkRow';
import Loaded from '@/components/common/Loaded';
import needsCar from '@/components/common/needsCar';
import Notice from '@/components/common/Notice';
import Page from '@/components/layout/Page';
import ChargingLines from '@/components/ledger/ChargingLines';
import EarlierMonthsPrompt from '@/components/ledger/EarlierMonthsPrompt';
import MonthStepper from '@/components/ledger/MonthStepper';
import { useGarage } from '@/hooks/garage';
import { useMonth } from '@/hooks/ledger/month';
import { useStatement } from '@/hooks/ledger/statement';
import { describeComparison } from '@/models/ledger/statement/comparison';
import { formatKwh } from '@/utils/energy';
import { formatSubtotals } from '@/utils/money';
import { formatDistance } from '@/utils/units';
import Payback from './Payback';
import SavingsCard from './SavingsCard';
import { describeEstimates, describeOmissions } from './statementWords';

function MonthFigures({ statement }) {
  const navigation = useNavigation();
  const { vehicle, settings } = useGarage();
  const { units } = settings;
  const { distanceKm, charging, energyExpenses, evCosts, comparison, versus } =
    statement;
  const omissions =
    versus && describeOmissions({ ...statement, ...charging, ...versus });
  const editComparison = () => navigation.navigate('Comparison');

  return (
    <>
      {versus ? (
        <SavingsCard
          carName={vehicle.displayName}
          currency={comparison.currency}
          {...versus}
        />
      ) : (
        <Panel title={`What does ${vehicle.displayName} save you?`}>
          <Caption variant="bodyMedium">
            Enter your gasoline price and the economy of a car to compare with.
          </Caption>
          <ActionButton onPress={editComparison}>
            Set up comparison
          </ActionButton>
        </Panel>
      )}
      {omissions ? <Notice tone="warning" message={omissions} /> : null}
      <Panel>
        <FactLine
          strong
          label="Distance"
          value={formatDistance(distanceKm, units)}
        />
        <Divider />
        <ChargingLines totals={charging} />
        {energyExpenses.length > 0 && (
          <FactLine
            label="Charging expenses"
            value={formatSubtotals(energyExpenses)}
          />
        )}
        <FactLine strong label="Energy cost" value={formatSubtotals(evCosts)} />
        <Caption>{describeEstimates(statement, units)}</Caption>
        {charging.unpricedCount > 0 && (
          <Caption>{`Unpriced: ${formatKwh(charging.unpricedKwh)}.`}</Caption>
        )}
      </Panel>
      {comparison && (
        <>
          <Payback
            payback={statement.payback}
            comparison={comparison}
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
    </>
  );
}

function Statement() {
  const stepper = useMonth();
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
