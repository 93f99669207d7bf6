import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

const MAX_LARGE_TITLE_LENGTH = 24;
const MAX_MEDIUM_TITLE_LENGTH = 40;

/** A long title, usually a name, is set smaller so that all of it shows. */
function getTitleVariant(title: string) {
  if (title.length <= MAX_LARGE_TITLE_LENGTH) return 'title';
  return title.length <= MAX_MEDIUM_TITLE_LENGTH ? 'body' : 'small';
}

interface Props extends PropsWithChildren {
  /** A string is shown as the heading. A control takes the heading's space. */
  title: ReactNode;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const spacing = useIsShortScreen() ? 8 : 12;

  return (
    <Gradient
      name="header"
      className="rounded-b-sheet px-4"
      style={{ paddingTop: insets.top + spacing, paddingBottom: spacing + 4, gap: spacing }}
    >
      <View className="min-h-10 flex-row items-center" style={{ gap: spacing }}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        <View className="flex-1">
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              variant={getTitleVariant(title)}
              weight="bold"
              color="inverse"
              numberOfLines={3}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
          {subtitle !== undefined && <HeaderCaption>{subtitle}</HeaderCaption>}
        </View>
        {actions}
      </View>
      {children}
    </Gradient>
  );
}

/** Small text on the header's gradient. Its scale is capped, since the header does not scroll. */
export function HeaderCaption({ children }: { children: string }) {
  return (
    <AppText variant="caption" weight="medium" color="inverse" maxFontSizeMultiplier={1.4}>
      {children}
    </AppText>
  );
}
