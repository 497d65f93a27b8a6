import {StyleSheet, View} from 'react-native';
import type {Operation} from '../../models/operation';
import {getTotalQuantity} from '../../models/operationFigures';
import type {Side} from '../../models/zone';
import {useLocalization} from '../../redux/hooks/hooks';
import type {LiveInterruption} from '../../redux/slices/liveInterruption';
import {joinDetails} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Locate, LocateOff, LogIn, LogOut, Pause} from '../common/icons';
import {useIsCompact} from '../hooks/useIsCompact';
import {useLivePosition} from '../hooks/useLivePosition';

const SIDE_ICONS = {inside: LogIn, outside: LogOut, unknown: Locate};

interface StatusProps {
  side: Side;
  interruption: LiveInterruption | null;
}

export function LiveCounter({
  operation,
  ...statusProps
}: StatusProps & {operation: Operation}) {
  const {t, formatQuantity, formatRate} = useLocalization();
  const isCompact = useIsCompact();
  const count = operation.finalCount;
  const {areaHa} = operation.snapshot;
  const quantity = getTotalQuantity(operation);

  return (
    <View style={styles.counter}>
      <View accessible style={styles.figures}>
        <AppText
          testID="live-count"
          variant={isCompact ? 'counterCompact' : 'counter'}
          color="counter">
          {count}
        </AppText>
        <AppText variant="heading" color="onHeader" isCentered>
          {joinDetails(
            t('common.loadUnit', {count}),
            quantity && formatQuantity(quantity),
            quantity && areaHa !== null && formatRate(quantity, areaHa),
          )}
        </AppText>
      </View>
      <StatusBadge {...statusProps} />
    </View>
  );
}

function StatusBadge({side, interruption}: StatusProps) {
  const {t} = useLocalization();
  if (interruption === null || interruption === 'storage_failure') {
    return <ZoneDistanceBadge side={side} />;
  }
  if (interruption === 'location_failure') {
    return <Badge tone="danger" icon={LocateOff} label={t('live.noGps')} />;
  }
  return (
    <Badge
      tone={interruption === 'paused' ? 'warning' : 'danger'}
      icon={Pause}
      label={t('live.paused')}
    />
  );
}

function ZoneDistanceBadge({side}: {side: Side}) {
  const {t, formatDistance} = useLocalization();
  const distanceM = useLivePosition()?.distanceM ?? null;
  return (
    <Badge
      tone={side === 'inside' ? 'success' : 'neutral'}
      icon={SIDE_ICONS[side]}
      label={joinDetails(
        t(`live.side.${side}`),
        side !== 'inside' && distanceM !== null && formatDistance(distanceM),
      )}
    />
  );
}

const styles = StyleSheet.create({
  counter: {alignItems: 'center', gap: 8, marginTop: -4, paddingHorizontal: 16},
  figures: {alignItems: 'center'},
});
