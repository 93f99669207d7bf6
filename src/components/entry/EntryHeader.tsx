import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFormValues } from '../../domain/entryForm';
import { ENTRY_TYPES } from '../../domain/transactionKinds';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { createOptions } from '../ui/options';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';

/** On a short screen the type control replaces the title, so the header takes one row. */
export function EntryHeader({ mode }: { mode: 'new' | 'edit' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const { control, setValue } = useFormContext<EntryFormValues>();
  const type = useWatch({ control, name: 'type' });

  const typeControl = (
    <SegmentedControl
      options={createOptions(ENTRY_TYPES, (option) => t(`ledger.actions.${option}`))}
      value={type}
      // Choosing the type of a blank form is not input that leaving would lose.
      onChange={(option) => setValue('type', option, { shouldDirty: mode === 'edit' })}
    />
  );

  return isShortScreen ? (
    <ScreenHeader title={typeControl} onBack={navigation.goBack} />
  ) : (
    <ScreenHeader title={t(`entry.titles.${mode}`)} onBack={navigation.goBack}>
      {typeControl}
    </ScreenHeader>
  );
}
