import type { Sharing } from '../../../services/types';
import { createObservable } from '../../standIns/observable';

/** The text that was last copied or sent to the share sheet. */
export const sharedText = createObservable('');

export const sharing: Sharing = {
  copyText(text) {
    sharedText.set(text);
    navigator.clipboard.writeText(text).catch(console.warn);
  },
  shareText: async text => sharedText.set(text),
  async shareJsonFile(fileName, content) {
    const href = URL.createObjectURL(
      new Blob([content], { type: 'application/json' }),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
  },
};
