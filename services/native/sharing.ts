import Clipboard from '@react-native-clipboard/clipboard';
import { encode } from 'js-base64';
import Share from 'react-native-share';

import type { Sharing } from '../types';

export const sharing: Sharing = {
  copyText: text => Clipboard.setString(text),

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareJsonFile(fileName, content) {
    // With the singular `url` and `filename`, Android appends a second extension.
    await Share.open({
      urls: [`data:application/json;base64,${encode(content)}`],
      filenames: [fileName],
      type: 'application/json',
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
