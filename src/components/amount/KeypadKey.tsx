import type { ParseKeys } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { CalculatorKey } from '../../domain/calculator';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const LABEL_KEYS: Partial<Record<CalculatorKey, ParseKeys>> = {
  backspace: 'entry.keys.backspace',
  '×': 'entry.keys.times',
  '+': 'entry.keys.plus',
  '−': 'entry.keys.minus',
  '.': 'entry.keys.point',
};

interface Props {
  value: CalculatorKey;
  onPress: (key: CalculatorKey) => void;
}

export const KeypadKey = memo(function KeypadKey({ value, onPress }: Props) {
  const { t } = useTranslation();
  const labelKey = LABEL_KEYS[value];
  const isOperand = /[\d.]/.test(value);

  return (
    <Pressable
      role="button"
      aria-label={labelKey ? t(labelKey) : value}
      onPress={() => onPress(value)}
      onLongPress={value === 'backspace' ? () => onPress('clear') : undefined}
      className="flex-1 p-[3px] active:opacity-50"
    >
      <View
        className={`flex-1 items-center justify-center rounded-field ${isOperand ? 'bg-muted' : 'bg-brand-tint'}`}
      >
        {value === 'backspace' ? (
          <Icon name="backspace-outline" color="brand" size={22} />
        ) : (
          <AppText
            variant="title"
            weight="semibold"
            color={isOperand ? 'primary' : 'brand'}
            maxFontSizeMultiplier={1.3}
          >
            {value}
          </AppText>
        )}
      </View>
    </Pressable>
  );
});
