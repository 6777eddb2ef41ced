import { act } from '@testing-library/react-native';

import { deviceChanged } from '../../store/device';
import { addPantryItems } from '../../store/pantry';
import { createTestPhone } from '../../test-utils/createTestPhone';
import { renderWithRuntime } from '../../test-utils/renderWithRuntime';
import { createDraft } from '../../utils/pantryDraft';
import { useEnterFamily } from './useEnterFamily';

let hookResult;

function TestComponent() {
  hookResult = useEnterFamily();
  return null;
}

test('the merge is offered although the previous request got no response', async () => {
  jest.useFakeTimers();
  const runtime = await createTestPhone().signIn();
  runtime.store.dispatch(addPantryItems([createDraft({ name: 'Milk' })]));
  runtime.store.dispatch(deviceChanged({ isServerReachable: false }));
  renderWithRuntime(runtime, <TestComponent />);

  await act(async () => {
    hookResult.enterFamily(jest.fn());
  });

  expect(hookResult.mergeOffer).not.toBeNull();
});
