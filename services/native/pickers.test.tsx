import DateTimePicker from '@react-native-community/datetimepicker';
import { pick } from '@react-native-documents/picker';
import { render } from '@testing-library/react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { pickers } from './pickers';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: { pdf: 'application/pdf' },
}));

describe('pickPhoto', () => {
  test.each([
    ['image/jpg', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('returns an asset of type %s as %s', async (type, expectedType) => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///1', type }],
    });

    expect(await pickers.pickPhoto()).toMatchObject({
      uri: expect.stringContaining('file:///cache/ripely-files/'),
      type: expectedType,
    });
  });

  test('resolves to null on cancellation', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await pickers.pickPhoto()).toBeNull();
  });

  test.each(['permission', 'others'])(
    'rejects on error code %s',
    async errorCode => {
      launchImageLibrary.mockResolvedValue({ errorCode });

      await expect(pickers.pickPhoto()).rejects.toThrow(errorCode);
    },
  );
});

describe('pickPdf', () => {
  test('returns the document without its file name', async () => {
    pick.mockResolvedValue([
      { uri: 'content://1', name: 'diabetes clinic.pdf' },
    ]);

    expect(await pickers.pickPdf()).toEqual({
      uri: 'content://1',
      name: 'document.pdf',
      type: 'application/pdf',
    });
  });

  test("moves iOS's copy into the temporary directory", async () => {
    pick.mockResolvedValue([{ uri: 'file:///tmp/Inbox/report.pdf' }]);

    expect((await pickers.pickPdf()).uri).toContain('/cache/ripely-files/');
  });

  test('resolves to null on cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickers.pickPdf()).toBeNull();
  });

  test('rejects on failure', async () => {
    pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    await expect(pickers.pickPdf()).rejects.toEqual({
      code: 'UNABLE_TO_OPEN_FILE_TYPE',
    });
  });
});

describe('DatePicker', () => {
  const date = new Date(2027, 6, 19);

  function createPicker(callbacks) {
    return (
      <pickers.DatePicker value={date} languageTag="en-US" {...callbacks} />
    );
  }

  test('reports dismissal as cancellation', () => {
    const onCancel = jest.fn();
    render(createPicker({ onCancel }));

    DateTimePicker.mock.lastCall[0].onDismiss();

    expect(onCancel).toHaveBeenCalled();
  });

  test('calls the latest onSelect through the callback of the first render', () => {
    const onSelect = jest.fn();
    const { rerender } = render(createPicker({ onSelect: jest.fn() }));
    const [{ onValueChange }] = DateTimePicker.mock.lastCall;

    rerender(createPicker({ onSelect }));
    onValueChange({}, date);

    expect(DateTimePicker.mock.lastCall[0].onValueChange).toBe(onValueChange);
    expect(onSelect).toHaveBeenCalledWith(date);
  });
});
