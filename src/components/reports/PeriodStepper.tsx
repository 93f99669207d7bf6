import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addPeriods, getPeriodRange, type ReportPeriod } from '../../domain/reports/periods';
import { formatPeriod } from '../../i18n/dateFormat';
import { useToday } from '../../providers/TodayProvider';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface Props {
  period: ReportPeriod;
  date: number;
  onChange: (date: number) => void;
}

export function PeriodStepper({ period, date, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const range = getPeriodRange(period, date);

  return (
    <View className="flex-row items-center px-1">
      <IconButton
        variant="plain"
        color="primary"
        icon="chevron-back"
        label={t(`reports.${period}.previous`)}
        onPress={() => onChange(addPeriods(period, date, -1))}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="small"
        weight="semibold"
        maxFontSizeMultiplier={1.3}
        className="flex-1 text-center"
      >
        {formatPeriod(t, period, range)}
      </AppText>
      <IconButton
        variant="plain"
        color="primary"
        icon="chevron-forward"
        label={t(`reports.${period}.next`)}
        isDisabled={range.end > today}
        onPress={() => onChange(addPeriods(period, date, 1))}
      />
    </View>
  );
}
