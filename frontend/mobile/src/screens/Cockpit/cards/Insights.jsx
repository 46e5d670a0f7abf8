import { StyleSheet } from 'react-native';
import Panel from '@/components/cards/Panel';
import { insightsFrom } from '@/models/cockpit/insights';
import IconLine from '../IconLine';

export default function Insights(facts) {
  const insights = insightsFrom(facts);
  if (insights.length === 0) {
    return null;
  }
  return (
    <Panel contentStyle={styles.content}>
      {insights.map(({ icon, text }) => (
        <IconLine key={icon} icon={icon}>
          {text}
        </IconLine>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 12 },
});
