import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import GroupHeading from '@/components/common/GroupHeading';
import Notice from '@/components/common/Notice';
import Page from '@/components/layout/Page';
import { fonts, space } from '@/config/theme';
import { guideById } from '@/models/handbook/guides';
import GuideRow from './GuideRow';
import NotInHandbook from './NotInHandbook';

function Lines({ kind, lines }) {
  const { colors } = useTheme();
  return (
    <View role="list" style={styles.group}>
      {lines.map((line, index) => (
        <View key={line} role="listitem" style={styles.line}>
          <Text
            variant="titleMedium"
            style={[styles.marker, { color: colors.primary }]}
          >
            {kind === 'steps' ? `${index + 1}.` : '•'}
          </Text>
          <Text variant="bodyLarge" style={styles.words}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

const BLOCKS = {
  paragraph: ({ text }) => <Text variant="bodyLarge">{text}</Text>,
  warning: ({ text }) => <Notice tone="warning" message={text} />,
  steps: Lines,
  points: Lines,
};

export default function Guide({ route }) {
  const guide = guideById(route.params.guideId);
  if (!guide) {
    return <NotInHandbook />;
  }

  return (
    <Page contentStyle={styles.article}>
      <View style={styles.group}>
        <Text role="heading" variant="headlineSmall">
          {guide.title}
        </Text>
        <Caption variant="bodyMedium">
          {guide.appliesTo}. Where your car’s own manual differs, follow the
          manual.
        </Caption>
      </View>
      <Text variant="bodyLarge" style={styles.summary}>
        {guide.summary}
      </Text>
      {guide.body.map((block, index) => {
        const Block = BLOCKS[block.kind];
        return (
          <View key={index} style={styles.group}>
            <Block {...block} />
            {block.guideId && <GuideRow guide={guideById(block.guideId)} />}
          </View>
        );
      })}
      <View style={styles.group}>
        <GroupHeading>Related guides</GroupHeading>
        {guide.related.map(id => (
          <GuideRow key={id} guide={guideById(id)} />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  article: { gap: space.page },
  group: { gap: space.gap },
  summary: { fontFamily: fonts.medium },
  line: { flexDirection: 'row', gap: space.gap },
  marker: { minWidth: 20, textAlign: 'center' },
  words: { flex: 1 },
});
