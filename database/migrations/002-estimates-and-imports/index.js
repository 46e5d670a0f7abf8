import garage from './garage';
import status from './status';

export default [...garage, ...status];
