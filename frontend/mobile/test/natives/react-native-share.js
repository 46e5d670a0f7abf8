import { phoneState } from '../phoneState';

/** `opened` holds the options of each sheet shown. Set `dismissed` to play an owner who backs out. */
export const shareSheet = phoneState('shareSheet', () => ({
  opened: [],
  dismissed: false,
}));

export default {
  async open({ failOnCancel = true, ...options }) {
    shareSheet.opened.push(options);
    if (shareSheet.dismissed && failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: !shareSheet.dismissed };
  },
};
