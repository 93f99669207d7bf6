import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import markImage from '../../../assets/mark.png';
import { LanguageCard } from '../../components/language/LanguageCard';
import { AppText } from '../../components/ui/AppText';
import { Gradient } from '../../components/ui/Gradient';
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
  const markSize = isShortScreen ? 40 : 96;

  return (
    <Screen>
      <Gradient
        name="header"
        className="items-center rounded-b-sheet px-4"
        style={{ paddingTop: insets.top + padding, paddingBottom: padding }}
      >
        <View className={`items-center gap-3 ${isShortScreen ? 'flex-row' : 'flex-col'}`}>
          <Image aria-hidden source={markImage} style={{ width: markSize, height: markSize }} />
          <AppText variant="amount" weight="bold" color="inverse" allowFontScaling={false}>
            {t('common.appName')}
          </AppText>
        </View>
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
