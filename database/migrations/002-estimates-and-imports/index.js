import garage from './garage';
import imports from './imports';
import ledger from './ledger';
import status from './status';
import tires from './tires';

export default [...garage, ...imports, ...ledger, ...status, ...tires];
