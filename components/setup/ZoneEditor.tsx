import {millisecondsInSecond} from 'date-fns/constants';
import {useState, type PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {getSetupReadiness} from '../../counting/setupReadiness';
import {
  DEFAULT_RADIUS_M,
  getZoneCenter,
  type Coordinates,
  type Zone,
} from '../../models/zone';
import {useLocalization} from '../../redux/hooks/hooks';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {Info} from '../common/icons';
import {layout} from '../common/layout';
import {ScreenContent, ScreenFooter} from '../common/Screen';
import {useLivePosition} from '../hooks/useLivePosition';
import {useNow} from '../hooks/useNow';
import {PreviousZoneOffer} from './PreviousZoneOffer';
import {RadiusCard} from './RadiusCard';
import {ZoneMap} from './ZoneMap';

const MAP_HEIGHT_RATIO = 0.33;

interface ZoneEditorProps extends PropsWithChildren {
  /** Without it, the centre follows the driver until the map is moved. */
  initialZone: Zone | undefined;
  isBusy: boolean;
  onConfirm: (zone: Zone) => void;
}

/** The map, the radius and "Confirm zone". `children` scroll below the radius. */
export function ZoneEditor({
  initialZone,
  isBusy,
  onConfirm,
  children,
}: ZoneEditorProps) {
  const {t} = useLocalization();
  const {height} = useWindowDimensions();
  const nowMs = useNow(5 * millisecondsInSecond);
  const latestFix = useLivePosition()?.fix ?? null;
  const [chosenCenter, setChosenCenter] = useState<Coordinates | undefined>(
    initialZone && getZoneCenter(initialZone),
  );
  const [radiusM, setRadiusM] = useState(
    initialZone?.radiusM ?? DEFAULT_RADIUS_M,
  );
  const center = chosenCenter ?? latestFix;
  const zone = center && {
    centerLat: center.lat,
    centerLon: center.lon,
    radiusM,
  };
  const {canConfirm, hint} = getSetupReadiness(latestFix, zone, nowMs);
  const fix = hint === 'no_fix' ? null : latestFix;

  function applyZone(previousZone: Zone) {
    setChosenCenter(getZoneCenter(previousZone));
    setRadiusM(previousZone.radiusM);
  }

  return (
    <>
      <View style={{height: height * MAP_HEIGHT_RATIO}}>
        <ZoneMap
          zone={chosenCenter || fix ? zone : null}
          fix={fix}
          onCenterChange={setChosenCenter}
        />
      </View>
      <ScreenContent>
        {fix && !chosenCenter && (
          <PreviousZoneOffer position={fix} onAccept={applyZone} />
        )}
        <RadiusCard radiusM={radiusM} onChange={setRadiusM} />
        {children}
      </ScreenContent>
      <ScreenFooter>
        {hint && (
          <View aria-live="polite" style={layout.row}>
            <Icon icon={Info} color="warning" />
            <AppText variant="label" color="warning">
              {t(`setup.hint.${hint}`)}
            </AppText>
          </View>
        )}
        <Button
          label={t('setup.confirm')}
          isBusy={isBusy}
          isDisabled={!canConfirm}
          onPress={() => zone && onConfirm(zone)}
        />
      </ScreenFooter>
    </>
  );
}
