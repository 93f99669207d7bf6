import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ReminderSheet } from './ReminderSheet';
import { StatementSheet } from './StatementSheet';
import type { Customer } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useCallCustomer } from '../../hooks/useCallCustomer';
import { useRuntime } from '../../providers/runtime';
import { readReminderDetails } from '../../services/reminders/composeReminder';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { useOpenSheet } from '../ui/SheetProvider';

export function CustomerActions({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const openSheet = useOpenSheet();
  const { run: callCustomer } = useCallCustomer(customer);

  const { run: openReminderSheet } = useAction(async () => {
    const details = await readReminderDetails(runtime, customer.id);
    await openSheet((close) => <ReminderSheet details={details} onDone={close} />);
  });
  const { run: openStatementSheet } = useAction(() =>
    openSheet((close) => <StatementSheet customer={customer} onDone={close} />),
  );

  return (
    <View className="flex-row gap-2 px-4 pb-1 pt-4">
      {customer.balance > 0 && (
        <CustomerActionTile
          icon="logo-whatsapp"
          label={t('reminder.remind')}
          onPress={openReminderSheet}
        />
      )}
      <CustomerActionTile icon="call-outline" label={t('reminder.call')} onPress={callCustomer} />
      <CustomerActionTile
        icon="document-text-outline"
        label={t('statement.title')}
        onPress={openStatementSheet}
      />
    </View>
  );
}

interface CustomerActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function CustomerActionTile({ icon, label, onPress }: CustomerActionTileProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-16 flex-1 items-center gap-1 rounded-button border border-border bg-surface px-1 py-2.5 active:opacity-60"
    >
      <Icon name={icon} color="brand" size={24} />
      <AppText
        variant="small"
        weight="semibold"
        maxFontSizeMultiplier={1.1}
        className="text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
