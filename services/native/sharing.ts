import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import type { Sharing } from '../types';
import { writeTemporaryFile } from './temporaryFiles';

export const sharing: Sharing = {
  copyText: text => Clipboard.setString(text),

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareJsonFile(fileName, content) {
    await Share.open({
      urls: [await writeTemporaryFile(fileName, content)],
      type: 'application/json',
      failOnCancel: false,
    });
  },
};
