import garage from './garage';
import ledger from './ledger';
import status from './status';

export default [...garage, ...ledger, ...status];
