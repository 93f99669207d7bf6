import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import type { DateControlProps, DatePickerRequest } from '../../device/datePicker';

interface Props {
  title: string;
  request: DatePickerRequest;
  Control: ComponentType<DateControlProps>;
  onDone: (value: number) => void;
}

export function DatePickerSheet({ title, request, Control, onDone }: Props) {
  const { t } = useTranslation();
  const [value, setValue] = useState(request.value);
  return (
    <Sheet title={title}>
      <View className="items-center">
        <Control {...request} value={value} onChange={setValue} />
      </View>
      <Button label={t('common.done')} onPress={() => onDone(value)} />
    </Sheet>
  );
}
