import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { Tone } from '../../theme/tokens';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
}

/** Says why there is nothing to show. Its children are the buttons for what to do next. */
export function EmptyMessage({ title, message, icon, tone, children }: Props) {
  const isShortScreen = useIsShortScreen();

  return (
    <View className="items-center gap-3">
      {icon && <IconTile icon={icon} tone={tone} size={isShortScreen ? 'medium' : 'large'} />}
      <View className="gap-0.5">
        <AppText role="heading" variant="heading" weight="bold" className="text-center">
          {title}
        </AppText>
        <AppText variant="small" color="secondary" className="text-center">
          {message}
        </AppText>
      </View>
      {children ? <ButtonRow>{children}</ButtonRow> : null}
    </View>
  );
}

/** An `EmptyMessage` centred in the rest of the screen. */
export function EmptyView(props: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center px-6 pb-8 pt-4"
    >
      <EmptyMessage {...props} />
    </ScrollView>
  );
}
