import { createFakeBilling } from '../../standIns/fakeBilling';
import { storage } from './storage';

export const billing = createFakeBilling(storage);
