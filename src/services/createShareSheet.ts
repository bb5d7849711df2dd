import type Share from 'react-native-share';
import type { ShareSheet } from '../types/services/platform';

export function createShareSheet(
  share: Pick<typeof Share, 'open'>,
): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const encodedPath = path.split('/').map(encodeURIComponent).join('/');
      const result = await share.open({
        url: `file://${encodedPath}`,
        type: mimeType,
        failOnCancel: false,
      });
      return result.success ? 'shared' : 'dismissed';
    },
  };
}
