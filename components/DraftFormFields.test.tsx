import { act, fireEvent, screen } from '@testing-library/react-native';

import { useDraftForm } from '../hooks/useDraftForm';
import { createTestPhone } from '../test-utils/createTestPhone';
import { MILK } from '../test-utils/factories';
import { renderWithRuntime } from '../test-utils/renderWithRuntime';
import { createDraft } from '../utils/pantryDraft';
import { DraftFormFields } from './DraftFormFields';

let draftForm, DatePicker, runtime;

function TestForm({ draft = createDraft({}) }) {
  draftForm = useDraftForm(draft);
  return <DraftFormFields draftForm={draftForm} />;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00') });
  const phone = createTestPhone();
  ({ DatePicker } = phone.services.pickers);
  runtime = await phone.signIn();
  renderWithRuntime(runtime, <TestForm />);
});

const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const getValues = () => draftForm.form.getValues();

test('a suggestion fills in the name, unit, location and estimate', () => {
  typeText('Name', 'ri');

  fireEvent.press(screen.getByRole('button', { name: 'Rice' }));

  expect(getValues()).toMatchObject({
    name: 'Rice',
    foodId: 'rice',
    unit: 'kg',
    location: 'pantry',
    expiryDate: '2028-01-10',
  });
});

test('typing past a recognised name removes its food and estimate', () => {
  typeText('Name', 'Milk');

  typeText('Name', 'Milk thistle');

  expect(getValues()).toMatchObject({ foodId: null, expiryDate: null });
});

test('renaming a stored item to something else removes its food', () => {
  screen.unmount();
  renderWithRuntime(
    runtime,
    <TestForm draft={createDraft({ name: 'Milk' }, MILK)} />,
  );

  typeText('Name', 'Dish soap');

  expect(getValues().foodId).toBeNull();
});

test('recognising a food keeps an amount that the user typed', () => {
  typeText('Quantity', '6');

  typeText('Name', 'Milk');

  expect(getValues()).toMatchObject({ quantity: '6', unit: 'piece' });
});

test('choosing Freezer re-estimates an estimated date', () => {
  typeText('Name', 'Milk');

  fireEvent.press(screen.getByRole('radio', { name: 'Freezer' }));

  expect(getValues().expiryDate).toBe('2027-04-10');
});

test('choosing Freezer keeps a date that the user picked', () => {
  typeText('Name', 'Milk');
  fireEvent.press(screen.getByRole('button', { name: /^Expires/ }));
  act(() => DatePicker.mock.lastCall[0].onSelect(new Date('2027-07-19T23:30')));

  fireEvent.press(screen.getByRole('radio', { name: 'Freezer' }));

  expect(getValues().expiryDate).toBe('2027-07-19');
});

test.each(['ㅎ', '하', '한', ' milk '])(
  'the name %j is not rewritten while typing',
  text => {
    typeText('Name', text);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(text, {
      normalizer: value => value,
    });
  },
);
