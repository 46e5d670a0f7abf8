import { phoneState } from '../phoneState';
import BlobUtil from './react-native-blob-util';

/** `jobs` holds the options of each conversion. The file that it leaves holds the HTML itself. */
export const pdfPrinter = phoneState('pdfPrinter', () => ({ jobs: [] }));

export async function generatePDF(options) {
  const { fs } = BlobUtil;
  pdfPrinter.jobs.push(options);
  const filePath = `${fs.dirs.CacheDir}/PDF_${pdfPrinter.jobs.length}.pdf`;
  await fs.writeFile(filePath, options.html, 'utf8');
  return { filePath };
}
