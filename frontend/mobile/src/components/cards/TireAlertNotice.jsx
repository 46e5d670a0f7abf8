import ActionButton from '@/components/common/ActionButton';
import FailureNotice from '@/components/common/FailureNotice';
import Notice from '@/components/common/Notice';
import { useTireDismissal } from '@/hooks/tires';
import { describeAlerts } from '@/models/tires/tireWords';

/** Banners for those of the open `alerts` that the owner has not dismissed. */
export default function TireAlertNotice({ alerts, units }) {
  const dismissal = useTireDismissal();
  const notices = describeAlerts(
    alerts.filter(({ dismissed }) => !dismissed),
    units,
  );

  return (
    <>
      {notices.map(notice => (
        <Notice
          key={notice.title}
          tone="error"
          icon="car-tire-alert"
          title={notice.title}
          message={notice.message}
        >
          {dismissal.possible && (
            <ActionButton
              mode="outlined"
              destructive
              aria-label={`Dismiss: ${notice.title}`}
              onPress={() => dismissal.run(notice.alerts)}
            >
              Dismiss
            </ActionButton>
          )}
        </Notice>
      ))}
      <FailureNotice error={dismissal.error} />
    </>
  );
}
