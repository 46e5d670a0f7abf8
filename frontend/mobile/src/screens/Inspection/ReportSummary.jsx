import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { formatDate } from '@/utils/time';
import Progress from './Progress';

export default function ReportSummary({ report }) {
  const { carName, vinEnd, createdAtMs, tally } = report;
  return (
    <>
      <View>
        <Text variant="titleMedium">{carName}</Text>
        <Caption variant="bodyMedium">
          {formatDate(createdAtMs)}
          {vinEnd && ` · VIN ending ${vinEnd}`}
        </Caption>
      </View>
      <Progress tally={tally} />
    </>
  );
}
