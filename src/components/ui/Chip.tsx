import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { joinDetails } from './joinDetails';

interface ContentProps {
  label: string;
  caption?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

/** A chip's appearance alone, for a control that handles the press itself. */
export function ChipContent({
  label,
  caption,
  icon,
  trailingIcon,
  isSelected = false,
}: ContentProps) {
  const color = isSelected ? 'brand' : 'primary';
  const colorClassName = isSelected ? 'border-brand bg-brand-tint' : 'border-border bg-surface';
  return (
    <View
      className={`min-h-9 flex-row items-center gap-1.5 rounded-full border px-3 ${colorClassName}`}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <AppText variant="small" weight="medium" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="hint" maxFontSizeMultiplier={1.4}>
          {caption}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} color={color} size={14} />}
    </View>
  );
}

interface Props extends ContentProps {
  onPress: () => void;
  /** `radio` for one of several exclusive options. */
  role?: 'button' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({ onPress, role = 'button', accessibilityLabel, ...contentProps }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? joinDetails([contentProps.label, contentProps.caption])}
      aria-checked={role === 'radio' ? contentProps.isSelected : undefined}
      hitSlop={{ top: 6, bottom: 6, left: 4, right: 4 }}
      onPress={() => onPress()}
      className="active:opacity-60"
    >
      <ChipContent {...contentProps} />
    </Pressable>
  );
}
