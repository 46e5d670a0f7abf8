import TIME_ZONES from '@vvo/tzdb/raw-time-zones.json';
import { zoneNamed } from './zones';

const plain = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[/_]/g, ' ')
    .toLowerCase();

const ZONES = [
  { names: ['UTC'], description: 'Universal time', words: ' utc gmt' },
  ...TIME_ZONES.map(zone => ({
    // An old phone may know a zone only by its former name.
    names: [zone.name, ...zone.group],
    description: `${zone.alternativeName}, ${zone.countryName}`,
    words: plain(
      ` ${[zone.alternativeName, zone.countryName, ...zone.group, ...zone.mainCities].join(' ')}`,
    ),
  })),
];

/** The first `count` zones, as `{name, description}`, whose name, country or cities have a word that starts like each one typed. */
export function findZones(typed, count) {
  const starts = plain(typed).trim().split(/\s+/);
  return ZONES.filter(({ words }) =>
    starts.every(start => words.includes(` ${start}`)),
  )
    .slice(0, count)
    .map(({ names, description }) => ({
      name: names.find(zoneNamed),
      description,
    }))
    .filter(({ name }) => name);
}
