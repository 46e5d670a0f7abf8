import { createElement } from 'react';
import { phoneState } from '../../phoneState';

/** `opened` holds the options of each Android dialog. */
export const dateDialogs = phoneState('dateDialogs', () => ({ opened: [] }));

export const DateTimePickerAndroid = {
  open: options => dateDialogs.opened.push(options),
};

export default function DateTimePicker(props) {
  return createElement('DateTimePicker', props);
}
