import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ActionRow } from './ActionRow';
import { formatPhone } from '../../domain/phone';
import { useIsOffline } from '../../hooks/accountState';
import { useGoogleSignIn } from '../../hooks/useSubmitCredentials';
import { translateError } from '../../i18n/errorMessages';
import { useRuntime } from '../../providers/runtime';
import { reloadAccount } from '../../services/account/signIn';
import type { Session } from '../../stores/sessionStore';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { TextButton } from '../ui/TextButton';

/** Shows the stored sign-in methods at once, and updates them from the server. */
export function SignInMethods({ session }: { session: Session }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const google = useGoogleSignIn('link');
  const isOffline = useIsOffline();
  const { error, refetch } = useQuery({
    queryKey: ['account', session.userId, isOffline],
    queryFn: () => reloadAccount(runtime),
  });

  return (
    <>
      {error && <Notice icon="cloud-offline" message={translateError(t, error)} />}
      <SectionHeader
        title={t('account.methods')}
        action={error && <TextButton label={t('common.retry')} onPress={() => void refetch()} />}
      />
      <ListCard>
        <MenuRow
          icon="call"
          title={session.phone === null ? t('account.addPhone') : formatPhone(session.phone)}
          subtitle={t(session.phone === null ? 'account.addDetail' : 'signIn.changeNumber')}
          onPress={() => navigation.navigate('SignIn', { purpose: 'link' })}
        />
        {session.googleLinked && (
          <ListRow
            leading={<IconTile icon="logo-google" />}
            title={t('account.google')}
            value={<Badge tone="positive" label={t('account.connected')} />}
          />
        )}
        {!session.googleLinked && google.isAvailable && (
          <ActionRow
            icon="logo-google"
            title={t('account.addGoogle')}
            subtitle={t('account.addDetail')}
            action={google}
          />
        )}
      </ListCard>
    </>
  );
}
