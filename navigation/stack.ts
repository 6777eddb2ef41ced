import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackParamList } from './types';

/** Screens use `getComponent`, so that Metro's inline requires load each one when it first opens. */
export const Stack = createNativeStackNavigator<StackParamList>();

/** Slides up like a modal. A native modal would cover sheets and toasts on iOS. */
export const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;
