import { StyleSheet, View } from 'react-native';
import CabinTiles from '@/components/cards/CabinTiles';
import PosturePanes from '@/components/layout/PosturePanes';
import TileRow from '@/components/layout/TileRow';
import { space } from '@/config/theme';
import usePosture from '@/hooks/common/usePosture';
import { isFollowed } from '@/models/garage/following';
import { isResting } from '@/models/status/statusWords';
import CardLink from './cards/CardLink';
import Insights from './cards/Insights';
import LongerView from './cards/LongerView';
import PlaceCard, { LocationOffNotice } from './cards/PlaceCard';
import SleepCard from './cards/SleepCard';
import TiresCard from './cards/TiresCard';
import TodayCard from './cards/TodayCard';
import Warnings from './cards/Warnings';
import CarTitle from './cars/CarTitle';
import ConnectionNotice from './ConnectionNotice';
import DemoNotice from './DemoNotice';
import FirstReading from './firstSteps/FirstReading';
import FirstSteps from './firstSteps/FirstSteps';
import RangeCard from './headline/RangeCard';

const CAR_HEIGHTS = { folded: 200, tabletop: 170, book: 280, unfolded: 280 };

const catchAwake = (
  <CardLink
    to="CatchAwake"
    icon="bell-outline"
    title="Catch it awake"
    description="Fresh readings, without a wake"
  />
);

/** Cockpit's parts in the order in which an owner asks. On a table the gauges are above the hinge, the controls below. */
export default function CockpitPanes({ status, live, actions }) {
  const { vehicle, reading, outlook, state } = status;
  const posture = usePosture();
  const onTable = posture === 'tabletop';
  const followed = isFollowed(vehicle);
  const fresh = outlook?.freshness === 'fresh';

  const headline = reading ? (
    <RangeCard {...status} />
  ) : (
    <FirstReading
      resting={followed && isResting(state)}
      withPicture={!onTable}
    />
  );
  const warnings = reading && <Warnings {...status} />;
  const cabin = reading && <CabinTiles {...status} />;
  const tires = reading && (
    <TiresCard {...status} fresh={fresh} height={CAR_HEIGHTS[posture]} />
  );
  const context = (
    <>
      {reading && <FirstSteps reading={reading} />}
      {reading && <Insights {...status} readingOnOpen={live.readingOnOpen} />}
      {followed && (!reading || outlook.mayHaveChanged) && catchAwake}
      {reading && <PlaceCard {...status} fresh={fresh} />}
      {followed && live.locationOff && <LocationOffNotice />}
    </>
  );

  return (
    <PosturePanes
      first={
        <>
          <CarTitle {...status} isReading={live.isReading} />
          {followed && (
            <ConnectionNotice notice={live.notice} onRetry={live.refresh} />
          )}
          {onTable ? (
            <TileRow>
              <View style={styles.gauge}>{headline}</View>
              {reading && (
                <View style={styles.gauge}>
                  {cabin}
                  {tires}
                </View>
              )}
            </TileRow>
          ) : (
            <>
              {headline}
              {actions}
              {warnings}
              {cabin}
              {context}
            </>
          )}
        </>
      }
      second={
        <>
          {onTable ? (
            <>
              {actions}
              {warnings}
              {context}
            </>
          ) : (
            tires
          )}
          {reading && followed && <TodayCard {...status} />}
          {followed && <SleepCard status={status} />}
          {reading && <LongerView {...status} />}
          {vehicle.isDemo && <DemoNotice />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  gauge: { flexBasis: 280, flexGrow: 1, flexShrink: 1, gap: space.gap },
});
