import { phoneState } from '../phoneState';

export const wearWatch = phoneState('wearWatch', () => ({
  near: true,
  message: null,
}));

export function sendMessage(message, onSent, onFailure) {
  if (wearWatch.near) {
    wearWatch.message = { ...message, event: 'message' };
    onSent('message sent');
  } else {
    onFailure('No connected nodes found.');
  }
}
