import { createFakeBilling, type StoreMode } from '../../standIns/fakeBilling';
import { createPanelSetting } from './panelSetting';
import { storage } from './storage';

export const billing = createFakeBilling(
  storage,
  createPanelSetting<StoreMode>('store', 'succeeds'),
);
