import {View} from 'react-native';
import type {DateRange} from '../../models/localDate';
import type {Operation} from '../../models/operation';
import {sumOperations} from '../../models/totals';
import {useLocalization} from '../../redux/hooks/hooks';
import {exportLoadsCsv, exportOperationsCsv} from '../../reports/csv/exportCsv';
import {Button} from '../common/Button';
import {Sheet} from '../common/icons';
import {layout} from '../common/layout';
import {SectionTitle} from '../common/SectionTitle';
import {TaskProgress} from '../export/TaskProgress';
import {useExport} from '../export/useExport';
import {FieldTotals} from '../records/FieldTotals';
import {TotalsCard} from '../records/TotalsCard';
import {BillingCard} from './BillingCard';

interface StatementSummaryProps {
  /** Null for all farms. */
  farmName: string | null;
  range: DateRange;
  operations: Operation[];
}

export function StatementSummary(statement: StatementSummaryProps) {
  const {t} = useLocalization();
  const {exportFile, progressRatio} = useExport();
  const {farmName, operations} = statement;

  return (
    <>
      <TotalsCard totals={sumOperations(operations)} />
      {farmName !== null && <BillingCard operations={operations} />}
      {farmName !== null && <FieldTotals operations={operations} hasCharges />}
      <SectionTitle>{t('statement.csv.title')}</SectionTitle>
      <TaskProgress ratio={progressRatio} />
      <View style={layout.buttonRow}>
        <Button
          variant="secondary"
          size="small"
          icon={Sheet}
          label={t('statement.csv.operations')}
          onPress={() =>
            exportFile(
              context => exportOperationsCsv(context, statement),
              'shareFile',
            )
          }
          style={layout.rowButton}
        />
        <Button
          variant="secondary"
          size="small"
          icon={Sheet}
          label={t('statement.csv.loads')}
          onPress={() =>
            exportFile(
              context => exportLoadsCsv(context, statement),
              'shareFile',
            )
          }
          style={layout.rowButton}
        />
      </View>
      <SectionTitle>{t('statement.operations')}</SectionTitle>
    </>
  );
}
