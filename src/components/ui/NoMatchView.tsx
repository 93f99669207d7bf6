import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyView } from './EmptyView';

/** For a list that has rows, none of which match the search or filter. */
export function NoMatchView({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyView icon="search" title={t('common.noMatchTitle')} message={t('common.noMatchMessage')}>
      <Button variant="outline" label={t('common.showAll')} onPress={onReset} />
    </EmptyView>
  );
}
