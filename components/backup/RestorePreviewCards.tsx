import {useServices} from '../../context/RuntimeContext';
import {getLocalDate} from '../../models/localDate';
import {useLocalization} from '../../redux/hooks/hooks';
import type {RestorePreview} from '../../reports/backup/previewRestore';
import {CardList} from '../common/Card';
import {SectionTitle} from '../common/SectionTitle';
import {StatisticsCard} from '../common/StatisticsCard';
import {SwitchRow} from '../common/SwitchRow';
import {ValueRow} from '../common/ValueRow';

const OUTCOMES = [
  'newCount',
  'updatedCount',
  'unchangedCount',
  'billedConflictCount',
] as const;

interface RestorePreviewCardsProps {
  preview: RestorePreview;
  includeDeleted: boolean;
  onIncludeDeletedChange: (includeDeleted: boolean) => void;
}

export function RestorePreviewCards({
  preview,
  includeDeleted,
  onIncludeDeletedChange,
}: RestorePreviewCardsProps) {
  const {t, formatDate, formatDateRange, formatNumber} = useLocalization();
  const {clock} = useServices();
  const {createdAt, dateRange, operations} = preview;

  return (
    <>
      <StatisticsCard
        statistics={[
          {
            label: t('statement.operations'),
            value: formatNumber(preview.operationCount),
          },
          {label: t('common.loads'), value: formatNumber(preview.loadCount)},
          {
            label: t('vehicles.title'),
            value: formatNumber(preview.vehicleCount),
          },
        ]}
      />
      <CardList>
        <ValueRow
          label={t('backup.preview.createdAt')}
          value={formatDate(
            getLocalDate(createdAt, clock.getUtcOffsetMin(createdAt)),
            'short',
          )}
        />
        {dateRange && (
          <ValueRow
            label={t('statement.period')}
            value={formatDateRange(dateRange)}
          />
        )}
        <ValueRow
          label={t('farms.title')}
          value={formatNumber(preview.farmCount)}
        />
        <ValueRow
          label={t('farms.fields')}
          value={formatNumber(preview.fieldCount)}
        />
        <ValueRow
          label={t('backup.preview.photos')}
          value={formatNumber(preview.photoCount)}
        />
      </CardList>
      {preview.operationCount > 0 && (
        <>
          <SectionTitle>{t('statement.operations')}</SectionTitle>
          <CardList>
            {OUTCOMES.filter(outcome => operations[outcome] > 0).map(
              outcome => (
                <ValueRow
                  key={outcome}
                  label={t(`backup.preview.${outcome}`)}
                  value={formatNumber(operations[outcome])}
                />
              ),
            )}
            {operations.deletedHereCount > 0 && (
              <SwitchRow
                label={t('backup.preview.includeDeleted', {
                  count: operations.deletedHereCount,
                })}
                value={includeDeleted}
                onChange={onIncludeDeletedChange}
              />
            )}
          </CardList>
        </>
      )}
    </>
  );
}
