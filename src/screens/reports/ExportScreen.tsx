import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportPreview } from '../../components/export/ExportPreview';
import { ExportProgress } from '../../components/export/ExportProgress';
import { DateRangeFields } from '../../components/history/DateRangeFields';
import { BottomBar } from '../../components/ui/BottomBar';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { getPresetRange, type DateRange } from '../../domain/dates';
import { useExportPreview } from '../../hooks/reportQueries';
import { useCsvExport } from '../../hooks/useCsvExport';
import type { StackScreenProps } from '../../navigation/routes';
import { useToday } from '../../providers/TodayProvider';

export function ExportScreen({ navigation, route }: StackScreenProps<'Export'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState<DateRange | null>(
    route.params?.range ?? getPresetRange('thisMonth', today),
  );
  const previewQuery = useExportPreview(range);
  const rowCount = previewQuery.isSuccess ? previewQuery.data.totals.rowCount : 0;
  const { startExport, cancelExport, isRunning, writtenRowCountStore } = useCsvExport();

  function changeRange(newRange: DateRange | null) {
    // A file that is being written would no longer match the preview.
    cancelExport();
    setRange(newRange);
  }

  return (
    <Screen>
      <ScreenHeader title={t('csvExport.title')} onBack={navigation.goBack} />
      <ScrollBody>
        <DateRangeFields range={range} onChange={changeRange} />
        <QueryView query={previewQuery} isInScrollBody>
          {(preview) => <ExportPreview {...preview} />}
        </QueryView>
      </ScrollBody>
      {rowCount > 0 && (
        <BottomBar>
          {isRunning ? (
            <ExportProgress
              writtenRowCountStore={writtenRowCountStore}
              rowCount={rowCount}
              onCancel={cancelExport}
            />
          ) : (
            <Button
              icon="share-outline"
              label={t('csvExport.share')}
              onPress={() => startExport(range)}
            />
          )}
        </BottomBar>
      )}
    </Screen>
  );
}
