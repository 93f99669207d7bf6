import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeField } from '../../components/account/CodeField';
import { ResendCodeButton } from '../../components/account/ResendCodeButton';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { InlineError } from '../../components/ui/InlineError';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { TextButton } from '../../components/ui/TextButton';
import { formatPhone } from '../../domain/phone';
import { SMS_CODE_LENGTH } from '../../domain/signIn';
import { useInlineAction } from '../../hooks/useInlineAction';
import { useSubmitCredentials } from '../../hooks/useSubmitCredentials';
import type { StackScreenProps } from '../../navigation/routes';

export function VerifyCodeScreen({ navigation, route }: StackScreenProps<'VerifyCode'>) {
  const { purpose, phone, resendAfterSeconds } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useInlineAction(useSubmitCredentials(purpose));

  function changeCode(newCode: string) {
    // A seventh digit changes nothing, and must not use up another attempt.
    if (newCode === code) return;
    setCode(newCode);
    verification.setErrorMessage(undefined);
    if (newCode.length === SMS_CODE_LENGTH) verification.run({ phone, code: newCode });
  }

  function submitCode() {
    if (code.length === SMS_CODE_LENGTH) verification.run({ phone, code });
    else verification.setErrorMessage(t('signIn.codeIncomplete'));
  }

  return (
    <Screen>
      <ScreenHeader title={t('signIn.codeTitle')} onBack={navigation.goBack} />
      <ScrollBody>
        <View className="-mb-2 items-center pt-2">
          <AppText variant="small" color="secondary" className="text-center">
            {t('signIn.codeSentTo')}
          </AppText>
          <AppText variant="heading" weight="bold">
            {formatPhone(phone)}
          </AppText>
          <TextButton label={t('signIn.changeNumber')} onPress={navigation.goBack} />
        </View>
        <CodeField
          code={code}
          isInvalid={verification.errorMessage !== undefined}
          onChange={changeCode}
        />
        <View className="items-center">
          <InlineError message={verification.errorMessage} />
        </View>
        <Button
          label={t(purpose === 'signIn' ? 'signIn.title' : 'signIn.confirmNumber')}
          isBusy={verification.isRunning}
          onPress={submitCode}
        />
        <ResendCodeButton
          phone={phone}
          initialSeconds={resendAfterSeconds}
          onSent={() => changeCode('')}
        />
      </ScrollBody>
    </Screen>
  );
}
