import { screen } from '@testing-library/react-native';

import { addPantryItems } from '../../store/pantry';
import { createTestPhone } from '../../test-utils/createTestPhone';
import { renderWithRuntime } from '../../test-utils/renderWithRuntime';
import { createDraft } from '../../utils/pantryDraft';
import { EditItemForm } from './EditItemForm';

test('a read-only item shows its values and no editing control', async () => {
  jest.useFakeTimers();
  const phone = createTestPhone();
  const runtime = await phone.signIn();
  const [itemId] = runtime.store.dispatch(
    addPantryItems([createDraft({ name: 'Rice', quantity: 2, unit: 'kg' })]),
  );
  for (const container of phone.server.syncState.containers) {
    container.readOnlyUntil = '2099-01-01T00:00:00Z';
  }
  await runtime.sync.synchronize();

  renderWithRuntime(runtime, <EditItemForm itemId={itemId} />);

  expect(screen.getByText('2 kg')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});
