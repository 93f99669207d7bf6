import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyMessage } from '../../components/ui/EmptyView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { PHONE_FIELD_PROPS, TextField } from '../../components/ui/TextField';
import { phoneFormSchema } from '../../domain/validation';
import { useInlineAction } from '../../hooks/useInlineAction';
import { useGoogleSignIn } from '../../hooks/useSubmitCredentials';
import { translateFieldError } from '../../i18n/errorMessages';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime';
import { useSetting } from '../../providers/SettingsProvider';
import { requestPhoneCode } from '../../services/account/signIn';

const EXAMPLE_PHONE = '0803 000 1122';

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>) {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useSetting('language') ?? undefined;
  const google = useGoogleSignIn(purpose);
  const form = useForm({ defaultValues: { phone: '' }, resolver: zodResolver(phoneFormSchema) });
  const { field, fieldState } = useController({ control: form.control, name: 'phone' });

  const sendCode = useInlineAction<void>(() =>
    form.handleSubmit(async ({ phone }) => {
      const resendAfterSeconds = await requestPhoneCode(runtime, { phone, language });
      if (!navigation.isFocused()) return;
      navigation.navigate('VerifyCode', { purpose, phone, resendAfterSeconds });
    })(),
  );

  function changePhone(text: string) {
    field.onChange(text);
    sendCode.setErrorMessage(undefined);
  }

  const isSignIn = purpose === 'signIn';
  const showsGoogle = isSignIn && google.isAvailable;
  return (
    <Screen>
      <ScreenHeader
        title={t(isSignIn ? 'signIn.title' : 'account.title')}
        onBack={navigation.goBack}
      />
      <ScrollBody>
        <View className="grow justify-center py-2">
          <EmptyMessage
            icon="shield-checkmark"
            title={t(isSignIn ? 'signIn.heading' : 'signIn.linkHeading')}
            message={t(isSignIn ? 'signIn.message' : 'signIn.linkMessage')}
          />
        </View>
        <TextField
          label={t('signIn.phoneLabel')}
          placeholder={EXAMPLE_PHONE}
          {...PHONE_FIELD_PROPS}
          autoComplete="tel"
          autoFocus={!showsGoogle}
          value={field.value}
          onChangeText={changePhone}
          onSubmitEditing={() => sendCode.run()}
          errorMessage={translateFieldError(t, fieldState.error) ?? sendCode.errorMessage}
        />
        <Button label={t('signIn.sendCode')} isBusy={sendCode.isRunning} onPress={sendCode.run} />
        {showsGoogle && (
          <>
            <AppText variant="caption" color="hint" className="text-center">
              {t('signIn.or')}
            </AppText>
            <Button
              variant="outline"
              icon="logo-google"
              label={t('signIn.google')}
              isBusy={google.isRunning}
              onPress={google.run}
            />
          </>
        )}
        <View className="grow justify-end">
          {isSignIn && (
            <AppText variant="caption" color="hint" className="text-center">
              {t('signIn.optional')}
            </AppText>
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}
