import TireDiagram from '@/components/cards/TireDiagram';
import { WHEELS } from '@/models/status/reading';
import { countOf } from '@/utils/text';
import CardLink from './CardLink';

function verdictOn({ reading, alerts }, fresh) {
  const alerted = new Set(alerts.map(({ wheel }) => wheel)).size;
  const silent = WHEELS.filter(wheel => reading.tirePsi[wheel] === null).length;
  if (alerted > 0) {
    return `${countOf(alerted, 'tire needs', 'tires need')} a look`;
  }
  if (silent > 0) {
    return `No pressure yet from ${countOf(silent, 'tire')}`;
  }
  return `All four tires ${fresh ? 'are' : 'were'} fine`;
}

export default function TiresCard({ fresh, ...diagram }) {
  return (
    <CardLink
      to="Tires"
      icon="tire"
      title="Cabin & Tires"
      description={verdictOn(diagram, fresh)}
    >
      <TireDiagram {...diagram} />
    </CardLink>
  );
}
