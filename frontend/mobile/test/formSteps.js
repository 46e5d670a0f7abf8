import { act, fireEvent, screen } from '@testing-library/react-native';

/** Fires an event, and lets the storage work and navigation that follow it finish. */
export const fire = (...event) =>
  act(async () => {
    fireEvent(...event);
    await new Promise(setImmediate);
  });

export const press = async label =>
  fire(await screen.findByLabelText(label), 'press');

export async function fill(fields) {
  for (const [label, value] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await (value instanceof Date
      ? fire(field, 'valueChange', {}, value)
      : fire(field, 'changeText', value));
  }
}

export async function add(noun, fields, ...choices) {
  await press(`Add ${noun}`);
  await fill(fields);
  for (const choice of choices) {
    await press(choice);
  }
  await press(`Save ${noun}`);
}
