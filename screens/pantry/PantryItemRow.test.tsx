import { fireEvent, screen } from '@testing-library/react-native';

import { addPantryItems, selectAllPantryItems } from '../../store/pantry';
import { createTestPhone } from '../../test-utils/createTestPhone';
import { renderWithRuntime } from '../../test-utils/renderWithRuntime';
import { createDraft } from '../../utils/pantryDraft';
import { PantryItemRow } from './PantryItemRow';

test.each([
  ['Used', 'used'],
  ['Tossed', 'discarded'],
])(
  'the accessibility action %s archives the item as %s',
  async (actionName, status) => {
    jest.useFakeTimers();
    const runtime = await createTestPhone().signIn();
    runtime.store.dispatch(addPantryItems([createDraft({ name: 'Milk' })]));
    const getItem = () => selectAllPantryItems(runtime.store.getState())[0];
    renderWithRuntime(
      runtime,
      <PantryItemRow item={getItem()} isReadOnly={false} />,
    );

    fireEvent(
      screen.getByRole('button', { name: 'Milk' }),
      'accessibilityAction',
      { nativeEvent: { actionName } },
    );

    expect(getItem()).toMatchObject({ status, quantity: 0 });
  },
);
