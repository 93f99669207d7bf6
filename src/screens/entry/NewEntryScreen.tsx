import { useTranslation } from 'react-i18next';

import { EntryForm } from '../../components/entry/EntryForm';
import { Screen } from '../../components/ui/Screen';
import type { EntryDraft } from '../../domain/drafts';
import { createBlankEntryValues } from '../../domain/entryForm';
import { formatNaira } from '../../domain/money';
import { waitForTodaySummary } from '../../hooks/transactionQueries';
import { emitNoteSaved } from '../../hooks/useNoteSaved';
import { useSavedToast } from '../../hooks/useSavedToast';
import type { StackScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime';
import { saveEntry } from '../../services/ledger/saveEntry';

export function NewEntryScreen({ navigation, route: { params } }: StackScreenProps<'NewEntry'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showSavedToast = useSavedToast();

  async function handleSave(draft: EntryDraft, markSaved: () => void) {
    const result = await saveEntry(runtime, draft);
    markSaved();
    if (draft.source === 'note') emitNoteSaved();
    // Home then appears with its new totals, and is drawn once.
    await waitForTodaySummary(runtime.queryClient);
    if (navigation.isFocused()) navigation.goBack();
    const amount = formatNaira(draft.amountKobo);
    showSavedToast(t(`entry.saved.${draft.type}`, { amount }), result);
  }

  return (
    <Screen>
      <EntryForm
        mode="new"
        defaultValues={{ ...createBlankEntryValues(params.type), ...params }}
        onSave={handleSave}
      />
    </Screen>
  );
}
