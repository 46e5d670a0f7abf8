import { Fragment } from 'react';
import Caption from '@/components/common/Caption';
import GroupHeading from '@/components/common/GroupHeading';
import LinkRow from '@/components/common/LinkRow';
import Page from '@/components/layout/Page';

const GROUPS = {
  'Look it up': [
    {
      route: 'Handbook',
      icon: 'book-open-variant',
      title: 'Handbook',
      description: '126 guides, from charging to emergencies',
    },
    {
      route: 'LampScanner',
      icon: 'car-brake-alert',
      title: 'Lamp scanner',
      description: 'Point the camera at a warning light',
    },
  ],
  'Keep a record': [
    {
      route: 'Inspections',
      icon: 'clipboard-check-outline',
      title: 'Inspection',
      description: '136 delivery checks, with an A4 report',
    },
    {
      route: 'Expenses',
      icon: 'receipt-text-outline',
      title: 'Expenses',
      description: 'Insurance, service, tires and more',
    },
    {
      route: 'Sentry',
      icon: 'cctv',
      title: 'Sentry viewer',
      description: 'Four cameras from the car’s USB drive',
    },
  ],
  'On the road': [
    {
      route: 'Hud',
      icon: 'speedometer',
      title: 'Speed HUD',
      description: 'A full-screen speedometer',
    },
    {
      route: 'Launch',
      icon: 'timer-outline',
      title: 'Launch timer',
      description: '0–60 mph and 0–100 km/h',
    },
  ],
};

export default function Toolkit({ navigation }) {
  return (
    <Page>
      <Caption variant="bodyMedium">
        Every tool is free and works without a signal.
      </Caption>
      {Object.entries(GROUPS).map(([heading, tools]) => (
        <Fragment key={heading}>
          <GroupHeading>{heading}</GroupHeading>
          {tools.map(({ route, ...tool }) => (
            <LinkRow
              key={route}
              {...tool}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Fragment>
      ))}
    </Page>
  );
}
