import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { deviceDatePicker } from '@/services/datePicker';

// The real module throws on import under the Android preset.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const SELECTION = { value: '1968-05-20', minDate: '1900-01-01', maxDate: '2025-03-02' };

/** Opens the platform's picker. Gives the options that the library got, and the picked date. */
function openPicker() {
  if (deviceDatePicker.kind === 'dialog') {
    const pickedDate = deviceDatePicker.pickDate(SELECTION);
    return { pickedDate, options: DateTimePickerAndroid.open.mock.lastCall[0] };
  }
  let onChange;
  const pickedDate = new Promise((resolve) => (onChange = resolve));
  render(<deviceDatePicker.InlineCalendar {...SELECTION} onChange={onChange} />);
  return { pickedDate, options: DateTimePicker.mock.lastCall[0] };
}

test('the picker gets local noon for its value and for both bounds', () => {
  expect(openPicker().options).toMatchObject({
    value: new Date(1968, 4, 20, 12),
    minimumDate: new Date(1900, 0, 1, 12),
    maximumDate: new Date(2025, 2, 2, 12),
  });
});

test('a date picked late in the evening is read as the local day', async () => {
  const { options, pickedDate } = openPicker();
  options.onValueChange({}, new Date(2025, 0, 15, 22));
  expect(await pickedDate).toBe('2025-01-15');
});

if (deviceDatePicker.kind === 'dialog') {
  test('a dismissed dialog gives no date', async () => {
    const { options, pickedDate } = openPicker();
    options.onDismiss();
    expect(await pickedDate).toBeUndefined();
  });
}
