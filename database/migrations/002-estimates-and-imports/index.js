import garage from './garage';
import ledger from './ledger';
import status from './status';
import tires from './tires';

export default [...garage, ...ledger, ...status, ...tires];
