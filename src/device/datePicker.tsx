import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

/** Instants are in milliseconds. */
export interface DatePickerRequest {
  mode: 'date' | 'time';
  value: number;
  minimum?: number;
  maximum?: number;
}

export interface DateControlProps extends DatePickerRequest {
  onChange: (value: number) => void;
}

/** Android has a system dialog. iOS has a control, which the app shows in a sheet. */
export type DatePicker =
  | { kind: 'dialog'; openDialog: (request: DatePickerRequest) => Promise<number | null> }
  | { kind: 'inline'; Control: ComponentType<DateControlProps> };

export function createDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { kind: 'dialog', openDialog: openAndroidDialog }
    : { kind: 'inline', Control: IosDateControl };
}

function buildPickerProps({ mode, value, minimum, maximum }: DatePickerRequest) {
  return {
    mode,
    value: new Date(value),
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
  };
}

function openAndroidDialog(request: DatePickerRequest): Promise<number | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...buildPickerProps(request),
      onValueChange: (_event, date) => resolve(date.getTime()),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosDateControl({ onChange, ...request }: DateControlProps) {
  return (
    <DateTimePicker
      {...buildPickerProps(request)}
      display="spinner"
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}
