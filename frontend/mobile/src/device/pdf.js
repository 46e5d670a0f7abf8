import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { cachePath, imageUri, moveFile, readFile } from './files';
import { shareFiles } from './share';

const A4_POINTS = { width: 595, height: 842 };

const IOS_PAGE = {
  padding: 36,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};

/** The `src` of a stored image. The web view that prints on iOS cannot read the app's files. */
export const printableImageUri = async path =>
  Platform.OS === 'ios'
    ? `data:image/jpeg;base64,${await readFile(path, 'base64')}`
    : imageUri(path);

/** Lays `html` out on A4 pages and offers the PDF in the share sheet. */
export async function exportPdf({ html, fileName, title }) {
  const { filePath } = await generatePDF({
    html,
    // Android lets a page show file:// images only if it has such an address itself.
    baseURL: 'file:///',
    ...A4_POINTS,
    ...IOS_PAGE,
  });
  // Android adds random digits to a name given to the library.
  const path = cachePath(`${fileName}.pdf`);
  await moveFile(filePath, path);
  await shareFiles({ paths: [path], mimeType: 'application/pdf', title });
}
