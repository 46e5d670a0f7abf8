import Page from '@/components/layout/Page';
import usePermission from '@/hooks/common/usePermission';
import ActionButton from './ActionButton';
import EmptyState from './EmptyState';
import FailureNotice from './FailureNotice';
import Spinner from './Spinner';

const EXPLANATIONS = {
  askable: {
    icon: 'crosshairs-gps',
    title: 'Speed comes from GPS',
    advice: 'Your position stays on this phone.',
  },
  denied: {
    icon: 'map-marker-off-outline',
    title: 'Location is not allowed',
    advice:
      'Allow location for this app in settings. Your position stays on this phone.',
  },
  approximate: {
    icon: 'map-marker-question-outline',
    title: 'Precise location is off',
    advice:
      'An approximate position gives no speed. Turn on precise location for this app in settings.',
  },
  unavailable: {
    icon: 'crosshairs-off',
    title: 'Location is off',
    advice: 'Turn on location services in the phone’s settings.',
  },
};

function Explanation({
  permission: { verdict, ask, openSettings },
  feature,
  header,
  otherActions,
}) {
  const { icon, title, advice } = EXPLANATIONS[verdict];
  return (
    <>
      {header}
      <Page>
        <EmptyState
          icon={icon}
          title={title}
          message={`${feature} needs your location to measure speed, only while it is open. ${advice}`}
        >
          {verdict === 'askable' ? (
            <ActionButton busy={ask.busy} onPress={ask.run}>
              Allow location
            </ActionButton>
          ) : (
            <ActionButton icon="open-in-new" onPress={openSettings.run}>
              Open settings
            </ActionButton>
          )}
          {otherActions}
        </EmptyState>
        <FailureNotice error={ask.error ?? openSettings.error} />
      </Page>
    </>
  );
}

/** For location that is switched off while in use, which Android's permission does not show. */
export function LocationOff(explanation) {
  const permission = { ...usePermission('location'), verdict: 'unavailable' };
  return <Explanation permission={permission} {...explanation} />;
}

/**
 * Mounts `children` once precise location is allowed. Until then it says why `feature` needs it
 * and offers the way there, between `header` and `otherActions`.
 */
export default function LocationGate({ children, ...explanation }) {
  const permission = usePermission('location');
  if (permission.verdict === null) {
    return <Spinner />;
  }
  return permission.verdict === 'granted' ? (
    children
  ) : (
    <Explanation permission={permission} {...explanation} />
  );
}
