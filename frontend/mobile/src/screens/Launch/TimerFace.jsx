import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import { SPEED_UNITS, speedIn } from '@/models/hud/speedUnits';
import { targetOf } from '@/models/launch/rules';
import { ENDINGS, formatSeconds, PHASES, REASONS, WAITS } from './words';

function wordsFor({ phase, reason, elapsedS, speedMps, run }, targetKmh) {
  const unit = SPEED_UNITS[targetOf(targetKmh).distance];
  switch (phase) {
    case 'waiting':
      return WAITS[reason];
    case 'running':
      return {
        figure: `${elapsedS.toFixed(1)} s`,
        note: `${Math.round(speedIn(unit, speedMps))} ${unit.label}`,
      };
    case 'done':
      return {
        figure: formatSeconds(run.seconds),
        note: targetOf(run.targetKmh).label,
      };
    default:
      return PHASES[phase] ?? { title: ENDINGS[phase], note: REASONS[reason] };
  }
}

function colorsFor(phase, colors) {
  if (['ready', 'running', 'reached'].includes(phase)) {
    return [colors.primary, colors.onPrimary];
  }
  return [
    ENDINGS[phase] ? colors.warningContainer : colors.surfaceVariant,
    colors.onSurface,
  ];
}

export default function TimerFace({ state, targetKmh }) {
  const { figure, title, note } = wordsFor(state, targetKmh);
  const [backgroundColor, color] = colorsFor(state.phase, useTheme().colors);

  return (
    <Panel
      // A screen reader would never keep up with the running clock.
      aria-live={state.phase === 'running' ? 'off' : 'polite'}
      style={{ backgroundColor }}
      contentStyle={styles.face}
    >
      <Text
        variant={figure ? 'displayLarge' : 'headlineMedium'}
        style={[styles.words, { color }]}
      >
        {figure ?? title}
      </Text>
      <Text
        variant={figure ? 'titleLarge' : 'bodyLarge'}
        style={[styles.words, { color }]}
      >
        {note}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 168, justifyContent: 'center' },
  words: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
