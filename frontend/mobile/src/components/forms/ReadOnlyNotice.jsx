import Notice from '@/components/common/Notice';

export default function ReadOnlyNotice() {
  return <Notice icon="eye-outline" message="Demo cars are read-only." />;
}
