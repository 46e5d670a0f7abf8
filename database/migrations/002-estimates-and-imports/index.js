import garage from './garage';
import history from './history';
import hud from './hud';
import imports from './imports';
import ledger from './ledger';
import status from './status';
import tires from './tires';

export default [
  ...garage,
  ...hud,
  ...imports,
  ...ledger,
  ...status,
  ...tires,
  ...history,
];
