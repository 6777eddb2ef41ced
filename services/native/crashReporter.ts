import Bugsnag, { type Event } from '@bugsnag/react-native';

import type { CrashReporter } from '../types';

// Bugsnag copies a thrown value that is not an Error into the section of its source.
const THROWN_VALUE_SECTIONS = [
  'error cause',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
];

/** Messages can quote item names and checkup values, so only the class and stack are sent. */
function removeUserContent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
  }
  for (const section of THROWN_VALUE_SECTIONS) {
    event.clearMetadata(section);
  }
}

/** Without `apiKey` the native projects do not start Bugsnag either, and nothing is sent. */
export function createCrashReporter(apiKey: string | undefined): CrashReporter {
  if (!apiKey) {
    return { setUserId: () => {}, reportError: console.error };
  }
  Bugsnag.start({ onBreadcrumb: () => false, onError: removeUserContent });
  return {
    setUserId: uid => Bugsnag.setUser(uid ?? undefined),
    reportError: error =>
      Bugsnag.notify(error instanceof Error ? error : new Error()),
  };
}
