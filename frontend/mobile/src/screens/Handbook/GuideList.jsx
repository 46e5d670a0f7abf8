import PageList from '@/components/layout/PageList';
import GuideRow from './GuideRow';

const idOf = ({ id }) => id;
const renderGuide = ({ item }) => <GuideRow guide={item} />;

export default function GuideList({ guides, ...rest }) {
  return (
    <PageList
      data={guides}
      keyExtractor={idOf}
      renderItem={renderGuide}
      {...rest}
    />
  );
}
