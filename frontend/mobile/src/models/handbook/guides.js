import assistance from '@/assets/guides/assistance.json';
import basics from '@/assets/guides/basics.json';
import battery from '@/assets/guides/battery.json';
import care from '@/assets/guides/care.json';
import charging from '@/assets/guides/charging.json';
import climate from '@/assets/guides/climate.json';
import driving from '@/assets/guides/driving.json';
import emergencies from '@/assets/guides/emergencies.json';
import lamps from '@/assets/guides/lamps.json';
import seats from '@/assets/guides/seats.json';
import security from '@/assets/guides/security.json';
import tires from '@/assets/guides/tires.json';

/** What is needed in a hurry comes first. */
export const SECTIONS = [
  emergencies,
  lamps,
  basics,
  driving,
  charging,
  battery,
  tires,
  climate,
  assistance,
  seats,
  security,
  care,
];

/**
 * `{id, title, summary, appliesTo, keywords, body, related}`. A block of the body is a
 * 'paragraph' or 'warning' with `text`, or numbered 'steps' or 'points' with `lines`.
 * Its `guideId` names a guide that the reader needs at that point.
 */
export const GUIDES = SECTIONS.flatMap(({ guides }) => guides);

export const guideById = id => GUIDES.find(guide => guide.id === id) ?? null;

export const bodyTextOf = ({ body }) =>
  body.flatMap(({ lines, text }) => lines ?? text).join(' ');
