import { Chip } from './Chip';
import type { IconName } from './Icon';
import type { DatePickerRequest } from '../../device/datePicker';
import { useAction } from '../../hooks/useAction';
import { usePickDate } from '../../hooks/usePickDate';

interface Props {
  /** Names the field, for the picker and for screen readers. */
  title: string;
  /** The current value in words. */
  label: string;
  request: DatePickerRequest;
  onChange: (value: number) => void;
  icon?: IconName;
  isSelected?: boolean;
}

/** A chip that opens the date or time picker. */
export function DateChip({ title, label, request, onChange, icon, isSelected }: Props) {
  const pickDate = usePickDate();
  const { run: openPicker } = useAction(async () => {
    const value = await pickDate(title, request);
    if (value !== null) onChange(value);
  });

  return (
    <Chip
      icon={icon ?? (request.mode === 'date' ? 'calendar-outline' : 'time-outline')}
      label={label}
      accessibilityLabel={label === title ? title : `${title}: ${label}`}
      isSelected={isSelected}
      onPress={openPicker}
    />
  );
}
