import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import Loaded from '@/components/common/Loaded';
import Page from '@/components/layout/Page';
import { useClipEvent } from '@/hooks/sentry';
import Player from './Player';
import { faultsIn } from './words';

function whyNothingPlays(event) {
  if (!event) {
    return {
      title: 'This event is no longer open',
      message: 'Choose its folder again to watch it.',
    };
  }
  const faults = faultsIn(event.timeline.skipped);
  return {
    title: faults.length === 1 ? faults[0].label : 'No video to play',
    message:
      faults.map(fault => fault.reason).join('\n\n') ||
      'The car noted this event, but its folder holds no clips.',
  };
}

export default function SentryEvent({ navigation, route }) {
  return (
    <Loaded query={useClipEvent(route.params.eventId)}>
      {event =>
        event?.timeline.totalS > 0 ? (
          <Player event={event} />
        ) : (
          <Page>
            <EmptyState icon="video-off-outline" {...whyNothingPlays(event)}>
              <ActionButton onPress={() => navigation.popTo('Sentry')}>
                Back to events
              </ActionButton>
            </EmptyState>
          </Page>
        )
      }
    </Loaded>
  );
}
