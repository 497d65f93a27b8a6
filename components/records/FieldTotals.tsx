import {StyleSheet, View} from 'react-native';
import type {Operation} from '../../models/operation';
import {getRateAreaHa, groupByField} from '../../models/totals';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatHours} from '../../utils/durationFormatters';
import {formatFieldName, joinDetails} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {layout} from '../common/layout';
import {ProgressBar} from '../common/ProgressBar';
import {SectionTitle} from '../common/SectionTitle';

export function FieldTotals({
  operations,
  hasCharges = false,
}: {
  operations: Operation[];
  hasCharges?: boolean;
}) {
  const {t, formatCharges, formatQuantities, formatRate} = useLocalization();
  const groups = groupByField(operations);
  const maxLoadCount = Math.max(
    1,
    ...groups.map(({totals}) => totals.loadCount),
  );
  const hasSeveralFarms =
    new Set(groups.map(({snapshot}) => snapshot.farmName)).size > 1;

  return (
    <>
      <SectionTitle>{t('days.totalsByField')}</SectionTitle>
      <Card style={styles.card}>
        {groups.map(group => {
          const {key, snapshot, totals} = group;
          const {farmName, fieldName} = snapshot;
          const areaHa = getRateAreaHa(group);
          const rates =
            areaHa === null
              ? []
              : totals.quantities.map(quantity => formatRate(quantity, areaHa));
          return (
            <View key={key} accessible style={styles.field}>
              <View style={layout.spacedRow}>
                <AppText variant="bodyStrong">
                  {formatFieldName(snapshot, t)}
                </AppText>
                <AppText variant="label">
                  {joinDetails(
                    t('common.loadCount', {count: totals.loadCount}),
                    hasCharges && formatCharges(totals.charges),
                  )}
                </AppText>
              </View>
              <ProgressBar
                ratio={totals.loadCount / maxLoadCount}
                accessibilityLabel={t('common.loads')}
              />
              <AppText variant="caption" color="textMuted">
                {joinDetails(
                  hasSeveralFarms && fieldName && farmName,
                  formatQuantities(totals.quantities),
                  ...rates,
                  formatHours(totals.workingTimeMs),
                )}
              </AppText>
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 16},
  field: {gap: 4},
});
