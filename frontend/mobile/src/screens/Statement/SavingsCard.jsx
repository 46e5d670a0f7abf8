import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import { space } from '@/config/theme';
import { formatMoney } from '@/utils/money';
import { about } from '@/utils/text';

function CostBar({ label, cost, share, color }) {
  const ink = { color: useTheme().colors.onHero };
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${cost}`}
      style={styles.cost}
    >
      <View style={styles.words}>
        <Text variant="bodyMedium" style={ink}>
          {label}
        </Text>
        <Text variant="titleSmall" style={ink}>
          {cost}
        </Text>
      </View>
      <View
        style={[
          styles.bar,
          { width: `${share * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

/** The month's savings, over a bar each for the EV's cost and the gasoline car's. */
export default function SavingsCard({
  carName,
  currency,
  isEstimate,
  evMinor,
  gasolineMinor,
  savingsMinor,
}) {
  const { colors } = useTheme();
  const longest = Math.max(evMinor, gasolineMinor, 1);
  const savings = about(isEstimate, formatMoney(savingsMinor, currency));
  const bar = (label, minor, color, isAbout) => (
    <CostBar
      label={label}
      cost={about(isAbout, formatMoney(minor, currency))}
      share={minor / longest}
      color={color}
    />
  );

  return (
    <Panel style={{ backgroundColor: colors.hero }}>
      <View
        accessible
        role="group"
        aria-label={`Savings with ${carName}, ${savings}`}
      >
        <Text
          variant="bodyMedium"
          style={{ color: colors.onHeroVariant }}
        >{`Savings with ${carName}`}</Text>
        <Text variant="displaySmall" style={{ color: colors.onHero }}>
          {savings}
        </Text>
      </View>
      {bar('EV cost', evMinor, colors.accent, isEstimate)}
      {bar('Gasoline cost', gasolineMinor, `${colors.onHero}80`)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  cost: { gap: 4 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.gap,
  },
  bar: { height: 12, minWidth: 2, borderRadius: 6 },
});
