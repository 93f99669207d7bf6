import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { extractSmsCode, SMS_CODE_LENGTH } from '../../domain/signIn';
import { AppText } from '../ui/AppText';

interface Props {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input above the boxes, so that SMS autofill, paste and backspace all work. */
export function CodeField({ code, isInvalid, onChange }: Props) {
  const { t } = useTranslation();

  function getBorderClassName(index: number) {
    if (isInvalid) return 'border border-negative';
    return index === code.length ? 'border-2 border-brand' : 'border border-hint';
  }

  function changeText(text: string) {
    // Typing or pasting after a refused code starts a new one, without six backspaces.
    const startsNewCode = isInvalid && code.length === SMS_CODE_LENGTH && text.startsWith(code);
    onChange(extractSmsCode(startsNewCode ? text.slice(SMS_CODE_LENGTH) : text));
  }

  return (
    <View>
      <View aria-hidden className="flex-row justify-center gap-2">
        {Array.from({ length: SMS_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-14 max-w-14 flex-1 items-center justify-center rounded-field bg-surface ${getBorderClassName(index)}`}
          >
            <AppText variant="title" weight="bold" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.codeLabel')}
        value={code}
        onChangeText={changeText}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        className="absolute inset-0 text-transparent outline-none"
        // iOS sends no touches to a view whose opacity is 0.01 or less.
        style={{ opacity: 0.02 }}
      />
    </View>
  );
}
