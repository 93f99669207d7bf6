import { ActivityIndicator, Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { useTheme } from '../../providers/ThemeProvider';
import type { TextColor, Tone } from '../../theme/tokens';

const CONTENT_CLASS_NAME =
  'min-h-[52px] grow flex-row items-center justify-center gap-2 rounded-button px-3 py-1.5';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'filled' | 'outline';
  /** The gradient of a filled button, or the text colour of an outline button. */
  tone?: Tone;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button(props: Props) {
  const {
    label,
    onPress,
    icon,
    variant = 'filled',
    tone,
    isBusy = false,
    isDisabled = false,
  } = props;
  const { colors } = useTheme();
  const color: TextColor = variant === 'filled' ? 'inverse' : (tone ?? 'primary');
  const content = (
    <>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1.4}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </>
  );

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={`active:opacity-70 ${isDisabled ? 'opacity-50' : ''}`}
    >
      {variant === 'filled' ? (
        <Gradient name={tone ?? 'header'} className={CONTENT_CLASS_NAME}>
          {content}
        </Gradient>
      ) : (
        <View className={`${CONTENT_CLASS_NAME} border border-border bg-surface`}>{content}</View>
      )}
    </Pressable>
  );
}
