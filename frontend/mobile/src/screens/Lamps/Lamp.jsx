import EmptyState from '@/components/common/EmptyState';
import Page from '@/components/layout/Page';
import { lampById } from '@/models/lamps/catalogue';
import BrowseButton from './BrowseButton';
import LampDetails from './LampDetails';

export default function Lamp({ route }) {
  const lamp = lampById(route.params.lampId);
  return (
    <Page key={lamp?.id}>
      {lamp ? (
        <LampDetails lamp={lamp} />
      ) : (
        <EmptyState
          icon="car-light-alert"
          title="No such lamp"
          message="Find yours by its picture instead."
        >
          <BrowseButton />
        </EmptyState>
      )}
    </Page>
  );
}
