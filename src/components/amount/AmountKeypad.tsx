import { useCallback } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { KeypadKey } from './KeypadKey';
import type { AmountFormValues } from '../../domain/amountInput';
import { applyCalculatorKey, type CalculatorKey } from '../../domain/calculator';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useRuntime } from '../../providers/runtime';

const KEY_ROWS: CalculatorKey[][] = [
  ['1', '2', '3', 'backspace'],
  ['4', '5', '6', '×'],
  ['7', '8', '9', '+'],
  ['.', '0', '000', '−'],
];

/** Edits the form's amount without subscribing to it, so a key press does not re-render the keys. */
export function AmountKeypad() {
  const { haptics } = useRuntime();
  const isShortScreen = useIsShortScreen();
  const { getValues, setValue, getFieldState, clearErrors } = useFormContext<AmountFormValues>();

  const handleKeyPress = useCallback(
    (key: CalculatorKey) => {
      haptics.playEffect('light');
      setValue('amount', applyCalculatorKey(getValues('amount'), key), { shouldDirty: true });
      if (getFieldState('amount').invalid) clearErrors('amount');
    },
    [haptics, getValues, setValue, getFieldState, clearErrors],
  );

  return (
    <View className="-m-[3px]">
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} className={`flex-row ${isShortScreen ? 'h-11' : 'h-[54px]'}`}>
          {keys.map((key) => (
            <KeypadKey key={key} value={key} onPress={handleKeyPress} />
          ))}
        </View>
      ))}
    </View>
  );
}
