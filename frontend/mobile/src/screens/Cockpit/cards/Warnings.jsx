import TireAlertNotice from '@/components/cards/TireAlertNotice';
import Notice from '@/components/common/Notice';
import { warningsAbout } from '@/models/cockpit/warnings';
import { formatAsOf } from '@/utils/time';

export default function Warnings({ reading, outlook, alerts, units, nowMs }) {
  const needsDate = seenAtMs =>
    seenAtMs &&
    (outlook.freshness !== 'fresh' || seenAtMs < outlook.measuredAtMs);

  return (
    <>
      {warningsAbout(reading, outlook).map(
        ({ tone, icon, title, seenAtMs }) => (
          <Notice
            key={icon}
            tone={tone}
            icon={icon}
            title={title}
            message={needsDate(seenAtMs) && formatAsOf(seenAtMs, nowMs)}
          />
        ),
      )}
      <TireAlertNotice alerts={alerts} units={units} />
    </>
  );
}
