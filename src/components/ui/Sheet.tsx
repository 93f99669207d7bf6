import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** The content of a bottom sheet. `useOpenSheet` presents it. */
export function Sheet({ title, message, footer, children }: Props) {
  return (
    <>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-4 pb-4"
      >
        <View className="gap-0.5">
          <AppText role="heading" variant="title" weight="bold">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="small" color="secondary">
              {message}
            </AppText>
          )}
        </View>
        {children}
      </ScrollView>
      {footer !== undefined && <View className="px-4 pb-4 pt-1">{footer}</View>}
    </>
  );
}
