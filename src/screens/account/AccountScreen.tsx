import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/account/ActionRow';
import { SignInMethods } from '../../components/account/SignInMethods';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyMessage } from '../../components/ui/EmptyView';
import { ListCard } from '../../components/ui/ListCard';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useSession } from '../../hooks/accountState';
import { useAccountActions } from '../../hooks/useAccountActions';
import type { StackScreenProps } from '../../navigation/routes';

export function AccountScreen({ navigation }: StackScreenProps<'Account'>) {
  const { t } = useTranslation();
  const session = useSession();
  const actions = useAccountActions();

  return (
    <Screen>
      <ScreenHeader title={t('account.title')} onBack={navigation.goBack} />
      <ScrollBody>
        {session === null ? (
          <Card className="px-4 pb-4 pt-6">
            <EmptyMessage
              icon="shield-checkmark"
              title={t('account.notSignedIn')}
              message={t('backup.signedOutDetail')}
            >
              <Button
                label={t('backup.signIn')}
                onPress={() => navigation.navigate('SignIn', { purpose: 'signIn' })}
              />
            </EmptyMessage>
          </Card>
        ) : (
          <>
            <SignInMethods session={session} />
            <ListCard>
              <ActionRow
                icon="log-out-outline"
                title={t('account.signOut')}
                subtitle={t('account.signOutDetail')}
                action={actions.signOut}
              />
              <ActionRow
                icon="phone-portrait-outline"
                title={t('account.signOutOthers')}
                subtitle={t('account.signOutOthersDetail')}
                action={actions.signOutOthers}
              />
            </ListCard>
          </>
        )}
        <ListCard>
          <ActionRow
            icon="trash-outline"
            tone="negative"
            title={t('account.remove')}
            subtitle={t('account.removeDetail')}
            action={actions.removeRecords}
          />
          {session !== null && (
            <ActionRow
              icon="person-remove-outline"
              tone="negative"
              title={t('account.delete')}
              subtitle={t('account.deleteDetail')}
              action={actions.deleteAccount}
            />
          )}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
