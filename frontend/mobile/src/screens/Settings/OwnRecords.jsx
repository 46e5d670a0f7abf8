import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import Loaded from '@/components/common/Loaded';
import { useGarage } from '@/hooks/garage';
import Holdings, { holdsAnything } from './Holdings';

export default function OwnRecords({ query }) {
  const { scope } = useGarage();
  return (
    <Panel title="Your records">
      <Loaded query={query}>
        {holdings =>
          holdsAnything(holdings) ? (
            <Holdings holdings={holdings} />
          ) : (
            <Caption variant="bodyMedium">
              None yet. Connect a car, or start an inspection.
            </Caption>
          )
        }
      </Loaded>
      {scope.isDemo && (
        <Caption variant="bodyMedium">
          Demo cars are never exported or backed up.
        </Caption>
      )}
    </Panel>
  );
}
