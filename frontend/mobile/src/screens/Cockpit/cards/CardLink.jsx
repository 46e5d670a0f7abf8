import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import LinkRow from '@/components/common/LinkRow';

/** One of Cockpit's cards, which opens the route `to`. */
export default function CardLink({ to, ...row }) {
  const { navigate } = useNavigation();
  return (
    <LinkRow
      onPress={() => navigate(to)}
      contentStyle={styles.content}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 12 },
});
