import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from './accountState';
import { useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useSignOutOthers } from './useSignOutOthers';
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
  const signOutOthers = useSignOutOthers();
  const hasPhone = Boolean(useSession()?.phone);

  // On a slow link the merchant may have gone back and opened a form, so both check the focus.
  async function submitSignIn(credentials: Credentials) {
    await signIn(runtime, credentials);
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
  }

  async function submitLink(credentials: Credentials) {
    await linkIdentity(runtime, credentials);
    showSuccess(t('account.linked'));
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.popTo('Account'));
    // A session that the replaced number opened stays valid until it is signed out.
    if (hasPhone && 'phone' in credentials) signOutOthers.run();
  }

  return purpose === 'signIn' ? submitSignIn : submitLink;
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
