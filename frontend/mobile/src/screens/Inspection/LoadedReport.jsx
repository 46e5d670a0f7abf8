import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import Loaded from '@/components/common/Loaded';

/** `Loaded` for a report, which a restore or an old link may have left behind. */
export default function LoadedReport({ query, children }) {
  const navigation = useNavigation();
  return (
    <Loaded query={query}>
      {report =>
        report ? (
          children(report)
        ) : (
          <EmptyState
            icon="clipboard-off-outline"
            title="This inspection is no longer here"
          >
            <ActionButton onPress={() => navigation.popTo('Inspections')}>
              All inspections
            </ActionButton>
          </EmptyState>
        )
      }
    </Loaded>
  );
}
