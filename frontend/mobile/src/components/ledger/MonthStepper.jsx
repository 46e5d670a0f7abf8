import Stepper from '@/components/common/Stepper';
import { formatMonth } from '@/utils/month';

/** Takes the result of `useMonth`. */
export default function MonthStepper({ month, isCurrent, step }) {
  return (
    <Stepper
      title={formatMonth(month)}
      unit="month"
      isLast={isCurrent}
      step={step}
    />
  );
}
