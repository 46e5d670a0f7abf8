// The training's second process: answers each count with that many fresh examples.
import { seededRandom } from '@/utils/random';
import { example } from './examples';

const random = seededRandom(Number(process.argv[2]));

process.on('message', count =>
  process.send(Array.from({ length: count }, () => example(random))),
);
