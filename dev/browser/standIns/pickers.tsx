import type {
  DatePickerProps,
  LocalFile,
  Pickers,
} from '../../../services/types';
import { toCalendarDate, toLocalDate } from '../../../utils/dates';

function pickFile(accept: string): Promise<LocalFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { uri: URL.createObjectURL(file), name: file.name, type: file.type }
          : null,
      );
    };
    input.click();
  });
}

function DatePicker({ value, onSelect }: DatePickerProps) {
  return (
    <form
      className="date-picker"
      onSubmit={event => {
        event.preventDefault();
        onSelect(
          toLocalDate(String(new FormData(event.currentTarget).get('date'))),
        );
      }}
    >
      <input
        type="date"
        name="date"
        aria-label="Date picker"
        required
        defaultValue={toCalendarDate(value)}
      />
      <button>OK</button>
    </form>
  );
}

export const pickers: Pickers = {
  pickPhoto: () => pickFile('image/jpeg,image/png'),
  pickPdf: () => pickFile('application/pdf'),
  DatePicker,
};
