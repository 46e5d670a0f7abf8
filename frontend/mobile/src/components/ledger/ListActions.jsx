import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import TileRow from '@/components/layout/TileRow';
import { useGarage } from '@/hooks/garage';

/** "Add <noun>", which the demo lacks, and the way to the statement of a `month`, or else the current one. */
export default function ListActions({ noun, formRoute, month }) {
  const navigation = useNavigation();
  const { scope } = useGarage();
  return (
    <TileRow>
      {!scope.isDemo && (
        <ActionButton
          icon="plus"
          onPress={() => navigation.navigate(formRoute)}
          style={styles.action}
        >
          {`Add ${noun}`}
        </ActionButton>
      )}
      <ActionButton
        mode="outlined"
        icon="file-chart-outline"
        onPress={() => navigation.navigate('Statement', month && { month })}
        style={styles.action}
      >
        Statement
      </ActionButton>
    </TileRow>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
