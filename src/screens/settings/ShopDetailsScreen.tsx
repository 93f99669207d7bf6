import { useTranslation } from 'react-i18next';

import { ShopDetailsForm } from '../../components/settings/ShopDetailsForm';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useBusinessProfile } from '../../hooks/businessProfileQueries';
import { useCurrentQuery } from '../../hooks/useCurrentQuery';
import type { StackScreenProps } from '../../navigation/routes';

export function ShopDetailsScreen({ navigation }: StackScreenProps<'ShopDetails'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('shop.title')} onBack={navigation.goBack} />
      <QueryView query={useCurrentQuery(useBusinessProfile())}>
        {(profile) => <ShopDetailsForm profile={profile} onSaved={navigation.goBack} />}
      </QueryView>
    </Screen>
  );
}
