import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import Loaded from '@/components/common/Loaded';
import Notice from '@/components/common/Notice';
import Page from '@/components/layout/Page';
import { useGarage } from '@/hooks/garage';
import { RESTORE, usePlans } from '@/hooks/plan';
import {
  describePlan,
  describePrice,
  purchaseLabel,
} from '@/models/plan/planWords';
import OrderButton from './OrderButton';
import PaidFeatures from './PaidFeatures';
import SandboxControls from './SandboxControls';

export default function Plans() {
  // Not the allowance, which in the demo is the paid one whatever the plan.
  const { entitlement } = useGarage();
  const hasPlan = entitlement.tier !== 'free';
  const plans = usePlans();

  const offer = product => (
    <Panel key={product.id} title={product.title}>
      <Text variant="bodyLarge">{describePrice(product)}</Text>
      <OrderButton
        plans={plans}
        order={product.id}
        mode={product.period === 'year' ? 'contained' : 'outlined'}
      >
        {purchaseLabel(product)}
      </OrderButton>
    </Panel>
  );

  return (
    <Page>
      <Notice
        icon="flask-outline"
        message="This store is a sandbox. Prices are samples, and nothing is charged."
      />
      <Panel title={`Your plan: ${describePlan(entitlement)}`}>
        <Caption variant="bodyMedium">
          {hasPlan ? 'Everything is unlocked.' : 'Every paid plan adds:'}
        </Caption>
        <PaidFeatures unlocked={hasPlan} />
      </Panel>
      {entitlement.source !== 'lifetime' && (
        <>
          <Loaded query={plans.products}>
            {products => products.map(offer)}
          </Loaded>
          <Caption>
            A new subscription starts when the running one ends. When a plan
            ends nothing is deleted, and export and backup always hold
            everything.
          </Caption>
        </>
      )}
      <OrderButton plans={plans} order={RESTORE} mode="text">
        Restore purchases
      </OrderButton>
      <SandboxControls hasPlan={hasPlan} />
    </Page>
  );
}
