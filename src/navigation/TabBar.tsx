import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { TabParamList } from './routes';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { SHADOWS } from '../theme/tokens';

const TABS = {
  Home: { icon: 'home', labelKey: 'tabs.home' },
  History: { icon: 'receipt', labelKey: 'tabs.history' },
  Customers: { icon: 'people', labelKey: 'tabs.customers' },
  Reports: { icon: 'bar-chart', labelKey: 'tabs.reports' },
  Settings: { icon: 'settings', labelKey: 'tabs.settings' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    // The negative margin lets content scroll under the rounded corners.
    <View
      role="tablist"
      className="mx-2 -mt-3 flex-row rounded-bar border border-border bg-surface px-1"
      style={[SHADOWS.raised, { marginBottom: insets.bottom + 8 }]}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'hint';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            className="min-w-12 shrink grow items-center gap-0.5 py-1.5 active:opacity-60"
            onPress={() => navigation.navigate(route.name, route.params)}
          >
            <View className="h-8 w-11 items-center justify-center">
              {isSelected && <View className="absolute inset-0 rounded-field bg-brand-tint" />}
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={21} />
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {t(labelKey)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
