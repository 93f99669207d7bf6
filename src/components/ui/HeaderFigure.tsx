import { View } from 'react-native';

import { FittedText } from './FittedText';
import { HeaderCaption } from './ScreenHeader';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

interface Props {
  label: string;
  value: string;
  size?: 'large' | 'small';
}

/** A labelled figure on a header, read out as one phrase. */
export function HeaderFigure({ label, value, size = 'large' }: Props) {
  const largeVariant = useIsShortScreen() ? 'figure' : 'amount';
  return (
    <View accessible role="summary" aria-label={`${label} ${value}`}>
      <HeaderCaption>{label}</HeaderCaption>
      <FittedText
        text={value}
        variant={size === 'large' ? largeVariant : 'heading'}
        color="inverse"
      />
    </View>
  );
}
