import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../types';

export function createNetwork(baseUrl: string): Network {
  const apiUrl = baseUrl.replace(/\/$/, '');
  // The default check polls a Google address, which is blocked in some countries.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl,
    fetch,

    openLiveSocket(token, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(
        `${apiUrl.replace(/^http/, 'ws')}/live`,
        null,
        {
          headers: { Authorization: `Bearer ${token}` },
        },
      );
      socket.onopen = onOpen;
      socket.onmessage = event => onMessage(event.data);
      // React Native also dispatches `close` after a failed connection.
      socket.onclose = onClose;
      return () => {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },

    // `isConnected` is null while unknown; requests are attempted then.
    onConnectivityChange: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),

    async createUploadBody(file) {
      const body = new FormData();
      body.append('file', file);
      return body;
    },
  };
}
