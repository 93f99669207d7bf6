import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';
import { useTheme } from '../../providers/ThemeProvider';
import { TYPE_SCALE } from '../../theme/tokens';

export const PHONE_FIELD_PROPS = { icon: 'call-outline', inputMode: 'tel' } as const;

export interface TextFieldProps extends Omit<TextInputProps, 'className' | 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder names the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shown below the field while it has no error. */
  hint?: string;
  errorMessage?: string;
  /** Marks the field when its message is shown elsewhere. */
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  hint,
  errorMessage,
  isInvalid = errorMessage !== undefined,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-brand' : 'border-border';

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText variant="small" weight="semibold">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-field border bg-surface px-3 ${isInvalid ? 'border-negative' : validBorderClassName}`}
      >
        {icon && <Icon name={icon} color="hint" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.hint}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={1.5}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className="min-h-12 min-w-0 flex-1 px-0 py-2.5 font-regular text-primary outline-none"
          // A line height would shift single-line text on iOS, so only multiline text has one.
          style={inputProps.multiline ? TYPE_SCALE.body : { fontSize: TYPE_SCALE.body.fontSize }}
        />
        {trailing}
      </View>
      {hint !== undefined && errorMessage === undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
      <InlineError message={errorMessage} />
    </View>
  );
}
