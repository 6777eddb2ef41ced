import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestPhone } from '../../test-utils/createTestPhone';
import { renderWithRuntime } from '../../test-utils/renderWithRuntime';
import { CrashBoundary } from './CrashBoundary';

const renderError = new Error('render failed');

async function renderCrashedApp() {
  const phone = createTestPhone();
  const app = { isBroken: true, services: phone.services };
  phone.services.system.hideSplashScreen = jest.fn();

  function Content() {
    if (app.isBroken) {
      throw renderError;
    }
    return <Text>Pantry</Text>;
  }

  renderWithRuntime(
    await phone.launch(),
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
  return app;
}

const pressRestart = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Restart Ripely' }));

beforeEach(() => {
  jest.useFakeTimers();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

test('reports a render error once', async () => {
  const { services } = await renderCrashedApp();

  expect(services.crashReporter.reportError.mock.calls).toEqual([
    [renderError],
  ]);
});

test('hides the splash screen after a render error', async () => {
  const { services } = await renderCrashedApp();

  expect(services.system.hideSplashScreen).toHaveBeenCalled();
});

test('a restart renders the children again', async () => {
  const app = await renderCrashedApp();
  app.isBroken = false;

  pressRestart();

  expect(screen.queryByText('Pantry')).not.toBeNull();
});

test('a restart that throws again returns to the crash screen', async () => {
  await renderCrashedApp();

  pressRestart();

  expect(screen.queryByText('Something went wrong')).not.toBeNull();
});
