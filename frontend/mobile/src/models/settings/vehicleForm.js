import { object } from 'yup';
import { textField } from '@/utils/formFields';

export const vehicleSchema = object({
  displayName: textField(40).required('Give the car a name.'),
});
