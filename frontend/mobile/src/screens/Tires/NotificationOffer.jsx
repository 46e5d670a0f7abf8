import LinkRow from '@/components/common/LinkRow';
import useNotificationPermission from '@/hooks/common/useNotificationPermission';

export default function NotificationOffer() {
  const { off, refused, ask, openSettings } = useNotificationPermission();
  if (!off) {
    return null;
  }
  return refused ? (
    <LinkRow
      icon="bell-off-outline"
      title="Notifications are blocked"
      description="Allow them in the system settings. Alerts still show here."
      onPress={openSettings}
    />
  ) : (
    <LinkRow
      icon="bell-outline"
      title="Turn on notifications"
      description="One for each leak or low tire that a reading finds"
      onPress={ask}
    />
  );
}
