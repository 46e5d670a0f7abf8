export { imageUri as printableImageUri } from './files';

const FRAME_ID = 'printed-page';

/** Opens the browser's print dialog, which saves a PDF. */
export function exportPdf({ html, title }) {
  // Some browsers return from print() while still reading the frame, so it stays until the next export.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title,
    srcdoc: html,
    style: 'position: fixed; visibility: hidden',
  });
  return new Promise(resolve => {
    frame.onload = () => resolve(frame.contentWindow.print());
    document.body.append(frame);
  });
}
