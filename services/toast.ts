import { AccessibilityInfo } from 'react-native';
import { showMessage, type MessageOptions } from 'react-native-flash-message';

const DURATION_MS = 3_500;
const DURATION_WITH_ACTIONS_MS = 7_000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastMessage extends MessageOptions {
  type: 'success' | 'danger';
  actions: ToastAction[];
}

function showToastMessage(toast: ToastMessage): void {
  AccessibilityInfo.announceForAccessibility(toast.message);
  showMessage({
    ...toast,
    duration: toast.actions.length > 0 ? DURATION_WITH_ACTIONS_MS : DURATION_MS,
  });
}

export function showToast(message: string, actions: ToastAction[] = []): void {
  showToastMessage({ message, type: 'success', actions });
}

export function showErrorToast(
  message: string,
  actions: ToastAction[] = [],
): void {
  showToastMessage({ message, type: 'danger', actions });
}
