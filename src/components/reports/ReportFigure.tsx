import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { TextColor } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { FittedText } from '../ui/FittedText';

interface Props {
  label: string;
  amountKobo: number;
  variant?: 'figure' | 'heading';
  color?: TextColor;
}

/** A labelled amount on a card, read out as one phrase. */
export function ReportFigure({ label, amountKobo, variant = 'heading', color }: Props) {
  const amount = useFormatters().formatAmount(amountKobo);
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label} ${amount}`}
      className="grow justify-between"
    >
      <AppText variant="caption" color="hint">
        {label}
      </AppText>
      <FittedText text={amount} variant={variant} color={color} />
    </View>
  );
}
