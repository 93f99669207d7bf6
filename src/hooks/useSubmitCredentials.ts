import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import type { Credentials } from '../api/api';
import type { CredentialPurpose } from '../domain/signIn';
import { useRuntime } from '../providers/runtime';
import { assertOnline } from '../services/account/session';
import { linkIdentity, signIn } from '../services/account/signIn';

/** Returns a function that signs in or links an identity, then leaves the sign-in screens. */
export function useSubmitCredentials(purpose: CredentialPurpose) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();

  return async function submitCredentials(credentials: Credentials) {
    if (purpose === 'signIn') {
      await signIn(runtime, credentials);
    } else {
      await linkIdentity(runtime, credentials);
      showSuccess(t('account.linked'));
    }
    // On a slow link the merchant may have gone back and opened a form meanwhile.
    if (!navigation.isFocused()) return;
    navigation.dispatch(
      purpose === 'signIn' ? StackActions.popToTop() : StackActions.popTo('Account'),
    );
  };
}

export function useGoogleSignIn(purpose: CredentialPurpose) {
  const runtime = useRuntime();
  const submitCredentials = useSubmitCredentials(purpose);
  const action = useAction(async () => {
    assertOnline(runtime);
    const credentials = await runtime.googleSignIn?.requestCredentials();
    if (credentials) await submitCredentials(credentials);
  });
  return { ...action, isAvailable: runtime.googleSignIn !== null };
}
