import {View} from 'react-native';
import {SAMPLING_PROFILES} from '../../models/fix';
import {useLocalization} from '../../redux/hooks/hooks';
import type {LiveOperation} from '../../tracking/trackerTypes';
import {formatDuration} from '../../utils/durationFormatters';
import {EMPTY_VALUE, joinDetails} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Card} from '../common/Card';
import {Leaf, Satellite} from '../common/icons';
import {layout} from '../common/layout';
import {StatisticsCard} from '../common/StatisticsCard';
import {useLivePosition} from '../hooks/useLivePosition';

const KMH_PER_METRE_PER_SECOND = 3.6;

export function LiveReadings({
  liveOperation: {profile, record},
}: {
  liveOperation: LiveOperation;
}) {
  const {t, formatDistance, formatNumber} = useLocalization();
  const position = useLivePosition();
  const distanceM = position?.distanceM ?? null;
  const speedMs = position?.fix.speedMs ?? null;

  return (
    <>
      <Card style={layout.spacedRow}>
        <View accessible>
          <AppText variant="caption" color="textMuted">
            {t('diagnostics.distance')}
          </AppText>
          <AppText variant="figureLarge">
            {distanceM === null ? EMPTY_VALUE : formatDistance(distanceM)}
          </AppText>
        </View>
        <Badge
          tone={profile === 'precise' ? 'success' : 'info'}
          icon={profile === 'precise' ? Satellite : Leaf}
          label={joinDetails(
            t(`diagnostics.profile.${profile}`),
            formatDuration(SAMPLING_PROFILES[profile].intervalMs),
          )}
        />
      </Card>
      <StatisticsCard
        statistics={[
          {
            label: t('diagnostics.accuracy'),
            value: position
              ? `±${formatDistance(position.fix.accuracyM)}`
              : EMPTY_VALUE,
          },
          {
            label: t('diagnostics.speed'),
            value:
              speedMs === null
                ? EMPTY_VALUE
                : `${formatNumber(speedMs * KMH_PER_METRE_PER_SECOND)} km/h`,
          },
          {
            label: t('diagnostics.restarts'),
            value: formatNumber(record.operation.watchdogRestarts),
          },
        ]}
      />
    </>
  );
}
