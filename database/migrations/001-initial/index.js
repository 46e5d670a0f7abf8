import inspection from './inspection';
import launch from './launch';
import ledger from './ledger';
import status from './status';
import tires from './tires';

export default [...status, ...tires, ...ledger, ...launch, ...inspection];
