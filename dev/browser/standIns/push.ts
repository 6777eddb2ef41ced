import type { PermissionStatus } from '../../../services/types';
import { createFakePush } from '../../standIns/fakePush';
import { createPanelSetting } from './panelSetting';

const storedPermission = createPanelSetting<PermissionStatus>(
  'pushPermission',
  'undetermined',
);

export const push = createFakePush(storedPermission.get());

push.permission.subscribe(() => storedPermission.set(push.permission.get()));
