import {ScrollView, StyleSheet} from 'react-native';
import {CurvedBanner} from '../components/common/CurvedBanner';
import {layout} from '../components/common/layout';
import {Screen} from '../components/common/Screen';
import {useIsCompact} from '../components/hooks/useIsCompact';
import {useIsVisible} from '../components/hooks/useIsVisible';
import {ElapsedTime} from '../components/live/ElapsedTime';
import {FindingsNotice} from '../components/live/FindingsNotice';
import {LiveActions} from '../components/live/LiveActions';
import {LiveCounter} from '../components/live/LiveCounter';
import {LiveInterruptionNotice} from '../components/live/LiveInterruptionNotice';
import {LiveMap} from '../components/live/LiveMap';
import {LiveStatistics} from '../components/live/LiveStatistics';
import {useServices} from '../context/RuntimeContext';
import {
  useAppSelector,
  useLocalization,
  useSettings,
} from '../redux/hooks/hooks';
import {selectLiveInterruption} from '../redux/slices/liveInterruption';
import type {LiveOperation} from '../tracking/trackerTypes';
import {formatVehicleName, joinDetails} from '../utils/textFormatters';

export function LiveOperationScreen({
  liveOperation,
}: {
  liveOperation: LiveOperation;
}) {
  const {t} = useLocalization();
  const {KeepAwake} = useServices();
  const {keepScreenAwake} = useSettings();
  const isVisible = useIsVisible();
  const isCompact = useIsCompact();
  const interruption = useAppSelector(selectLiveInterruption);
  const {record, zone, side} = liveOperation;
  const {operation} = record;
  const {vehicle, fieldName, farmName} = operation.snapshot;

  return (
    <Screen
      title={t(`common.mode.${operation.mode}`)}
      description={joinDetails(
        formatVehicleName(vehicle, t),
        fieldName ?? farmName,
      )}
      accessory={<ElapsedTime record={record} />}>
      {keepScreenAwake && isVisible && <KeepAwake />}
      {/* It scrolls only at a large system font size. */}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[layout.screenContent, styles.content]}>
        <CurvedBanner overlap={isCompact ? 40 : 68}>
          <LiveCounter
            operation={operation}
            side={side}
            interruption={interruption}
          />
        </CurvedBanner>
        {!(isCompact && interruption) && <LiveStatistics record={record} />}
        {interruption ? (
          <LiveInterruptionNotice interruption={interruption} />
        ) : (
          <>
            <FindingsNotice record={record} />
            <LiveMap zone={zone} />
          </>
        )}
      </ScrollView>
      <LiveActions record={record} zone={zone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 10, paddingBottom: 4},
});
