import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LanguageCard } from '../../components/language/LanguageCard';
import { AppText } from '../../components/ui/AppText';
import { Gradient } from '../../components/ui/Gradient';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { findSupportedLanguage, LANGUAGES } from '../../domain/languages';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useRuntime } from '../../providers/runtime';

export function LanguageScreen() {
  const { t } = useTranslation();
  const { getLanguageCodes } = useRuntime();
  const updateSettings = useUpdateSettings();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const phoneLanguage = findSupportedLanguage(getLanguageCodes());
  const padding = isShortScreen ? 16 : 36;

  return (
    <Screen>
      <Gradient
        name="header"
        className="items-center rounded-b-sheet px-6"
        style={{ paddingTop: insets.top + padding, paddingBottom: padding }}
      >
        {!isShortScreen && (
          <View className="my-3 h-[88px] w-[88px] items-center justify-center rounded-sheet bg-white/20">
            <Icon name="book" color="inverse" size={44} />
          </View>
        )}
        <AppText variant="amount" weight="bold" color="inverse" allowFontScaling={false}>
          {t('common.appName')}
        </AppText>
        <AppText
          variant="small"
          color="inverse"
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {t('language.tagline')}
        </AppText>
      </Gradient>
      <ScrollBody>
        <SectionHeader title={t('language.choose')} />
        {LANGUAGES.map((language) => (
          <LanguageCard
            key={language}
            language={language}
            isPhoneLanguage={language === phoneLanguage}
            onPress={() => updateSettings({ language })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
