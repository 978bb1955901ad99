import Share from 'react-native-share';
import type { FileStore, ShareService } from '../services';

/** Dismissing the share sheet is not an error. */
export function createShareService(files: FileStore): ShareService {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },

    async shareFile(path, mimeType) {
      // Android converts the file:// URI through the FileProvider in AndroidManifest.xml.
      await Share.open({ url: await files.resolveUri(path), type: mimeType, failOnCancel: false });
    },
  };
}
