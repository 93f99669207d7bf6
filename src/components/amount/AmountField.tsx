import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { PasteAmountButton } from './PasteAmountButton';
import type { AmountFormValues } from '../../domain/amountInput';
import { evaluateExpression, formatExpression, hasOperator } from '../../domain/calculator';
import { formatNaira } from '../../domain/money';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { translateFieldError } from '../../i18n/errorMessages';
import type { Tone } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { FittedText } from '../ui/FittedText';
import { InlineError } from '../ui/InlineError';

/** The end of a long calculation is the part that is being typed. */
const VISIBLE_EXPRESSION_LENGTH = 26;

interface Props {
  tone: Tone;
  /** Asks the merchant to check what a quick note filled in. */
  isFromNote?: boolean;
}

/** Shows the keypad's amount and its error. A tap brings the keypad back from a text field. */
export function AmountField({ tone, isFromNote = false }: Props) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { control } = useFormContext<AmountFormValues>();
  const { expression } = useWatch({ control, name: 'amount' });
  const error = useFormState({ control, name: 'amount' }).errors.amount;

  const isCalculation = hasOperator(expression);
  const typedText = formatExpression(expression);
  const amountText = isCalculation
    ? formatNaira(evaluateExpression(expression))
    : `₦${typedText || '0'}`;

  return (
    <View className="items-center px-4 py-1">
      {isFromNote && !error && <Badge tone="brand" label={t('notes.review')} />}
      <View className="-mx-3 flex-row items-end self-stretch pl-12">
        <Pressable
          role="button"
          aria-label={`${t('entry.amount')} ${amountText}`}
          aria-live="polite"
          onPress={Keyboard.dismiss}
          className="min-h-12 flex-1 items-center justify-center"
        >
          {isCalculation && (
            <AppText variant="small" color="secondary" maxFontSizeMultiplier={1}>
              {truncateStart(typedText)}
            </AppText>
          )}
          <FittedText
            text={amountText}
            variant={isShortScreen ? 'figure' : 'amount'}
            color={error ? 'negative' : tone}
            align="center"
          />
        </Pressable>
        <PasteAmountButton />
      </View>
      <InlineError message={translateFieldError(t, error)} />
    </View>
  );
}

function truncateStart(text: string): string {
  return text.length > VISIBLE_EXPRESSION_LENGTH
    ? `…${text.slice(-VISIBLE_EXPRESSION_LENGTH)}`
    : text;
}
