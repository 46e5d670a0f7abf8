import Share from 'react-native-share';

/** Opens the share sheet. Android shares only files that lie under `cachePath`. */
export async function shareFiles({ paths, mimeType, title }) {
  await Share.open({
    urls: paths.map(path => `file://${path}`),
    type: mimeType,
    title,
    failOnCancel: false,
  });
}
