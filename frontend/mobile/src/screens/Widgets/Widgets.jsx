import { Fragment } from 'react';
import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import GroupHeading from '@/components/common/GroupHeading';
import Loaded from '@/components/common/Loaded';
import UpgradePrompt from '@/components/common/UpgradePrompt';
import Page from '@/components/layout/Page';
import useNow from '@/hooks/common/useNow';
import { useGlance } from '@/hooks/glance';
import { isLocked, WIDGET_SIZES } from '@/models/glance/glance';
import { capitalize, joined } from '@/utils/text';
import WidgetPreview from './WidgetPreview';

const PLACES = {
  'Home screen':
    'Touch and hold an empty spot, open the list of widgets and choose EV Telemetry.',
  'Lock screen':
    'Touch and hold the lock screen, choose Customize and add EV Telemetry. It needs iOS 16, or an Android phone that has lock-screen widgets.',
  Watch:
    'Install EV Telemetry on your Apple Watch or Wear OS watch, then open this app once. The watch gets the same snapshot from this phone.',
};

function Previews({ glance }) {
  const nowMs = useNow();
  const locked = WIDGET_SIZES.filter(size => isLocked(glance, size, nowMs));

  return (
    <>
      {WIDGET_SIZES.filter(size => !locked.includes(size)).map(size => (
        <Fragment key={size}>
          <GroupHeading>{capitalize(size)}</GroupHeading>
          <WidgetPreview glance={glance} size={size} nowMs={nowMs} />
        </Fragment>
      ))}
      {locked.length > 0 && (
        <UpgradePrompt
          title={`${capitalize(joined(locked))} widgets`}
          message="A paid plan adds the cabin, the doors, all four tires and a shortcut to the HUD."
        />
      )}
    </>
  );
}

export default function Widgets() {
  return (
    <Loaded query={useGlance()}>
      {glance => (
        <Page>
          <Text variant="bodyMedium">
            Widgets and the watch show the last snapshot and its age. As time
            passes they add the probable charge, or say that it may have
            changed. They never read from the car, so they cannot keep it awake.
          </Text>
          <Previews glance={glance} />
          <GroupHeading>How to add one</GroupHeading>
          {Object.entries(PLACES).map(([place, steps]) => (
            <Panel key={place} title={place}>
              <Text variant="bodyMedium">{steps}</Text>
            </Panel>
          ))}
        </Page>
      )}
    </Loaded>
  );
}
