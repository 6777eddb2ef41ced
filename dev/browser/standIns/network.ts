import type { Network } from '../../../services/types';
import { createPanelSetting } from './panelSetting';

/** `hanging` is a weak signal: the phone reports a connection, but no request gets a response. */
export const NETWORK_MODES = ['online', 'offline', 'hanging'] as const;

export const networkMode = createPanelSetting<(typeof NETWORK_MODES)[number]>(
  'network',
  'online',
);

const apiUrl = `${location.origin}/api`;

function hangUntilAborted({ signal }: Request): Promise<Response> {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

export const network: Network = {
  apiUrl,
  async fetch(input, init) {
    const request = new Request(input, init);
    if (networkMode.get() === 'offline') {
      throw new TypeError('Network request failed');
    }
    return networkMode.get() === 'hanging'
      ? hangUntilAborted(request)
      : fetch(request);
  },
  openLiveSocket(token, { onOpen, onMessage, onClose }) {
    // A browser cannot set a socket's headers, so the dev proxy moves the token into one.
    const socket = new WebSocket(
      `${apiUrl.replace('http', 'ws')}/live?token=${token}`,
    );
    const unsubscribe = networkMode.subscribe(() => socket.close());
    socket.onopen = () =>
      networkMode.get() === 'online' ? onOpen() : socket.close();
    socket.onmessage = event => onMessage(event.data);
    socket.onclose = () => {
      unsubscribe();
      onClose();
    };
    return () => socket.close();
  },
  onConnectivityChange(listener) {
    const notify = () => listener(networkMode.get() !== 'offline');
    notify();
    return networkMode.subscribe(notify);
  },
  async createUploadBody({ uri, name, type }) {
    const content = await (await fetch(uri)).blob();
    const body = new FormData();
    body.append('file', new File([content], name, { type }));
    return body;
  },
};
