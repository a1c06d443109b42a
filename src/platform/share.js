import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { toFileUri } from './files/paths';

export const share = {
  async shareFile({ fileName, mimeType, text }) {
    // The library's Android file provider serves only the cache directory.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, text, 'utf8');
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareLink({ title, url }) {
    await Share.open({ title, subject: title, url, failOnCancel: false });
  },
};
