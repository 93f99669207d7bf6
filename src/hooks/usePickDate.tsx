import { DatePickerSheet } from '../components/ui/DatePickerSheet';
import { useOpenSheet } from '../components/ui/SheetProvider';
import type { DatePickerRequest } from '../device/datePicker';
import { useRuntime } from '../providers/runtime';

/** Returns a function that opens the date or time picker. It resolves with null when dismissed. */
export function usePickDate() {
  const { datePicker } = useRuntime();
  const openSheet = useOpenSheet();

  return async function pickDate(title: string, request: DatePickerRequest) {
    if (datePicker.kind === 'dialog') return datePicker.openDialog(request);

    const value = await openSheet<number>((close) => (
      <DatePickerSheet
        title={title}
        request={request}
        Control={datePicker.Control}
        onDone={close}
      />
    ));
    return value ?? null;
  };
}
