import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import GroupHeading from '@/components/common/GroupHeading';
import Page from '@/components/layout/Page';
import { version } from '../../../package.json';

const DESTINATIONS = [
  {
    title: 'To Tesla',
    text: 'You sign in on Tesla’s own page. The app then sends your access token, and the car’s VIN, to list your cars, to ask whether a car is awake and to read it while it is. It asks to wake a car only after you confirm.',
  },
  {
    title: 'To this app’s server',
    text: 'The one-time sign-in code with its proof and return address, later the refresh token, and each time the account’s region. The server adds the app’s secret, passes them to Tesla and hands back the tokens. It stores nothing, and never receives a reading or a position.',
  },
  {
    title: 'To the map provider',
    text: 'While a map is on screen, Apple Maps on an iPhone or Google Maps on Android loads the area that it shows, under that provider’s own terms.',
  },
  {
    title: 'To your watch',
    text: 'The last snapshot of the shown car, without its position, if a watch is paired.',
  },
  {
    title: 'To wherever you share',
    text: 'CSV files, backups, inspection PDFs and the problem log, when you send them. CSV files and backups hold your VIN and positions, and are not encrypted.',
  },
];

export default function About() {
  return (
    <Page>
      <Panel title={`EV Telemetry ${version}`}>
        <Text variant="bodyMedium">
          This app is independent. It is not affiliated with or endorsed by
          Tesla, Inc.
        </Text>
        <Text variant="bodyMedium">
          Your readings, trips, costs and photos are stored on this phone only,
          so make a backup before you change phones. Sign-in tokens are kept in
          its keychain.
        </Text>
      </Panel>
      <GroupHeading>What leaves this phone</GroupHeading>
      {DESTINATIONS.map(({ title, text }) => (
        <Panel key={title} title={title}>
          <Text variant="bodyMedium">{text}</Text>
        </Panel>
      ))}
      <Caption variant="bodyMedium">
        Nothing else does. The app has no account, analytics, advertising or
        crash reports. Any server that it calls sees your IP address.
      </Caption>
    </Page>
  );
}
