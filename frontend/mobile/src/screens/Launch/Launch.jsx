import Caption from '@/components/common/Caption';
import GroupHeading from '@/components/common/GroupHeading';
import LocationGate from '@/components/common/LocationGate';
import RecordList from '@/components/common/RecordList';
import RecordRow from '@/components/common/RecordRow';
import { useLaunchRuns } from '@/hooks/launch';
import { targetOf } from '@/models/launch/rules';
import Timer from './Timer';
import { formatG, formatRunDate, formatSeconds } from './words';

export default function Launch({ navigation }) {
  const runs = useLaunchRuns();

  return (
    <RecordList
      query={runs}
      items={runs.currentData}
      header={
        <>
          <LocationGate feature="The launch timer">
            <Timer />
          </LocationGate>
          <GroupHeading>Saved runs</GroupHeading>
        </>
      }
      renderRecord={run => (
        <RecordRow
          icon={run.isBest ? 'trophy-outline' : 'timer-outline'}
          title={targetOf(run.targetKmh).label}
          figure={formatSeconds(run.seconds)}
          notes={[
            `${run.isBest ? 'Best · ' : ''}Peak ${formatG(run.peakG)}`,
            formatRunDate(run.atMs),
          ]}
          onPress={() => navigation.navigate('LaunchRun', { runId: run.id })}
        />
      )}
      empty={
        <Caption variant="bodyMedium">
          None yet. Each valid run is saved here.
        </Caption>
      }
    />
  );
}
