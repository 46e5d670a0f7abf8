import GroupHeading from '@/components/common/GroupHeading';
import LinkRow from '@/components/common/LinkRow';
import Page from '@/components/layout/Page';
import { useGarage } from '@/hooks/garage';
import { RESTORE, usePlans } from '@/hooks/plan';
import { describePlan } from '@/models/plan/planWords';
import OrderButton from '../Plans/OrderButton';
import AccountPanel from './AccountPanel';
import { describeUnits } from './unitWords';
import VehicleRows from './VehicleRows';

export default function Settings({ navigation }) {
  const { settings, entitlement } = useGarage();
  const plans = usePlans();
  const open = route => () => navigation.navigate(route);

  return (
    <Page>
      <GroupHeading>Vehicles</GroupHeading>
      <VehicleRows />
      <LinkRow
        icon="bell-outline"
        title="Catch it awake"
        description="Notifications, and opening from Bluetooth"
        onPress={open('CatchAwake')}
      />

      <GroupHeading>Display</GroupHeading>
      <LinkRow
        icon="ruler"
        title="Units"
        description={describeUnits(settings.units)}
        onPress={open('Units')}
      />
      <LinkRow
        icon="cash-multiple"
        title="Currency"
        description={settings.currency}
        onPress={open('Currency')}
      />
      <LinkRow
        icon="widgets-outline"
        title="Widgets and watch"
        onPress={open('Widgets')}
      />

      <GroupHeading>Plan</GroupHeading>
      <LinkRow
        icon="star-outline"
        title="Plan and purchase"
        description={describePlan(entitlement)}
        onPress={open('Plans')}
      />
      <OrderButton plans={plans} order={RESTORE} mode="outlined">
        Restore purchases
      </OrderButton>

      <GroupHeading>Your data</GroupHeading>
      <LinkRow
        icon="file-import-outline"
        title="Import history"
        description="From TeslaFi, Tessie or Tesla’s bills"
        onPress={open('Import')}
      />
      <LinkRow
        icon="file-delimited-outline"
        title="CSV export"
        onPress={open('CsvExport')}
      />
      <LinkRow
        icon="backup-restore"
        title="Backup and restore"
        description="Your records are only on this phone"
        onPress={open('Backup')}
      />
      <LinkRow
        icon="shield-lock-outline"
        title="About"
        description="What leaves this phone"
        onPress={open('About')}
      />
      <LinkRow
        icon="text-box-search-outline"
        title="Problem log"
        onPress={open('ProblemLog')}
      />
      <AccountPanel />
    </Page>
  );
}
