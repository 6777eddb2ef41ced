import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import App from '../../App';
import { i18n } from '../../locales/i18n';
import { DevPanel } from './DevPanel';
import { browserServices } from './services';
import './keepClippedViewsUnscrolled';
import './preview.css';

// BottomSheetTextInput calls this on blur; react-native-web has only the older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

function renderInto(elementId: string, content: ReactNode): void {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id "${elementId}".`);
  }
  createRoot(element).render(content);
}

renderInto('phone', <App services={browserServices} />);
renderInto('dev-panel', <DevPanel />);
