import { PortalProvider } from '@gorhom/portal';
import {
  act,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import '../locales/i18n';
import { Sheet } from './Sheet';

const createTree = (isOpen, isRendered = true) => (
  <GestureHandlerRootView>
    <PortalProvider>
      {isRendered && (
        <Sheet isOpen={isOpen} onClose={jest.fn()} title="New list">
          <TextInput testID="name" />
        </Sheet>
      )}
    </PortalProvider>
  </GestureHandlerRootView>
);

const queryContent = () =>
  screen.queryByTestId('name', { includeHiddenElements: true });
const advanceTimers = () => act(() => jest.advanceTimersByTime(1_000));

beforeEach(() => {
  jest.useFakeTimers();
  render(createTree(true));
});

test('a sheet that closes before its first layout unmounts', () => {
  screen.rerender(createTree(false));
  advanceTimers();

  expect(queryContent()).toBeNull();
});

test('a closing sheet is hidden from screen readers', () => {
  screen.rerender(createTree(false));

  expect(isHiddenFromAccessibility(queryContent())).toBe(true);
});

test('a sheet that reopens while it closes stays open', () => {
  screen.rerender(createTree(false));
  screen.rerender(createTree(true));
  advanceTimers();

  expect(queryContent()).toBeOnTheScreen();
});

test('a sheet that reopens while it closes mounts new content', () => {
  const previousContent = queryContent();

  screen.rerender(createTree(false));
  screen.rerender(createTree(true));

  expect(queryContent() === previousContent).toBe(false);
});

test('an open sheet unmounts with its screen', () => {
  screen.rerender(createTree(true, false));

  expect(queryContent()).toBeNull();
});
