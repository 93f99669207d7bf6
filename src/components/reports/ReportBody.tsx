import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BestSellersCard } from './BestSellersCard';
import { CategoriesCard } from './CategoriesCard';
import { CreditFigures } from './CreditFigures';
import { MethodsCard } from './MethodsCard';
import { NetCard } from './NetCard';
import type { Report } from '../../domain/reports/report';
import type { TabScreenProps } from '../../navigation/routes';
import { AddRecordButtons } from '../transactions/AddRecordButtons';
import { Button } from '../ui/Button';
import { EmptyView } from '../ui/EmptyView';

export function ReportBody({ report }: { report: Report }) {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Reports'>['navigation']>();
  const { range, isCurrent, methods, categories, bestSellers } = report;

  if (report.totals.rowCount === 0) {
    return (
      <EmptyView
        icon="bar-chart"
        title={t('reports.emptyTitle')}
        message={t(isCurrent ? 'reports.emptyCurrentMessage' : 'reports.emptyPastMessage')}
      >
        {isCurrent && <AddRecordButtons />}
      </EmptyView>
    );
  }

  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-7 pt-0.5">
      <NetCard
        report={report}
        onSelectRange={(bucketRange) => navigation.navigate('History', { range: bucketRange })}
      />
      <CreditFigures credit={report.credit} />
      {methods.length > 0 && <MethodsCard methods={methods} />}
      {categories.length > 0 && (
        <CategoriesCard
          categories={categories}
          outKobo={report.totals.outKobo}
          onSelect={(category) =>
            navigation.navigate('History', { type: 'expense', category, range })
          }
        />
      )}
      {bestSellers.length > 0 && <BestSellersCard items={bestSellers} />}
      <Button
        variant="outline"
        tone="brand"
        icon="document-text-outline"
        label={t('reports.exportRecords')}
        onPress={() => navigation.navigate('Export', { range })}
      />
    </ScrollView>
  );
}
