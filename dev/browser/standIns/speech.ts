import type { Speech } from '../../../services/types';

export const speech: Speech = {
  start: async (_, handlers) => handlers.onError('unavailable'),
  stop: async () => '',
  cancel: async () => {},
};
