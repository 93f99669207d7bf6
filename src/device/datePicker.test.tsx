import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'RNDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('resolves with the chosen instant', async () => {
    DateTimePickerAndroid.open.mockImplementation((props) =>
      props.onValueChange({}, props.maximumDate),
    );

    expect(await createDatePicker().openDialog({ mode: 'date', value: 1, maximum: 5 })).toBe(5);
  });

  it('resolves with null when the dialog is dismissed', async () => {
    DateTimePickerAndroid.open.mockImplementation((props) => props.onDismiss());

    expect(await createDatePicker().openDialog({ mode: 'time', value: 1 })).toBeNull();
  });
});

describe('on iOS', () => {
  it('reports the instant of the wheel', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { Control } = createDatePicker();
    const onChange = jest.fn();
    render(<Control mode="date" value={1} onChange={onChange} />);

    fireEvent(screen.root, 'valueChange', {}, new Date(5));

    expect(onChange).toHaveBeenCalledWith(5);
  });
});
