import {memo, useEffect, useRef} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import type {Vehicle} from '../../models/vehicle';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatVehicleName} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Check} from '../common/icons';
import {layout} from '../common/layout';
import {Touchable} from '../common/Touchable';
import {useIsCompact} from '../hooks/useIsCompact';
import {Plate} from '../vehicles/Plate';
import {VehicleImage} from '../vehicles/VehicleImage';

const ITEM_WIDTH = 256;
const LIST_PADDING = 12;

interface VehicleCarouselProps {
  vehicles: Vehicle[];
  selectedVehicle: Vehicle;
  onSelect: (vehicleId: string) => void;
}

export function VehicleCarousel({
  vehicles,
  selectedVehicle,
  onSelect,
}: VehicleCarouselProps) {
  const {t} = useLocalization();
  const {width} = useWindowDimensions();
  const isCompact = useIsCompact();
  const listRef = useRef<FlatList<Vehicle>>(null);
  const selectedIndex = vehicles.indexOf(selectedVehicle);

  // Centring the selection exposes both neighbours, so taps alone reach every vehicle.
  useEffect(() => {
    const offset =
      LIST_PADDING + (selectedIndex + 0.5) * ITEM_WIDTH - width / 2;
    listRef.current?.scrollToOffset({offset: Math.max(0, offset)});
  }, [selectedIndex, width]);

  return (
    <>
      {vehicles.length > 1 && !isCompact && (
        <AppText variant="bodyStrong" color="onHeader" style={styles.title}>
          {t('operate.chooseVehicle')}
        </AppText>
      )}
      <FlatList
        ref={listRef}
        horizontal
        role="radiogroup"
        accessibilityLabel={t('operate.chooseVehicle')}
        data={vehicles}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
        getItemLayout={(_, index) => ({
          index,
          length: ITEM_WIDTH,
          offset: LIST_PADDING + index * ITEM_WIDTH,
        })}
        renderItem={({item}) => (
          <VehicleOption
            vehicle={item}
            isSelected={item === selectedVehicle}
            onSelect={onSelect}
          />
        )}
      />
    </>
  );
}

interface VehicleOptionProps {
  vehicle: Vehicle;
  isSelected: boolean;
  onSelect: (vehicleId: string) => void;
}

const VehicleOption = memo(
  ({vehicle, isSelected, onSelect}: VehicleOptionProps) => {
    const {t, formatQuantity} = useLocalization();
    const {accent, action, header} = useColors();
    const imageHeight = useIsCompact() ? 80 : 122;

    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(vehicle.id)}
        style={[
          styles.option,
          {backgroundColor: isSelected ? accent : header},
        ]}>
        <Card style={styles.card}>
          <VehicleImage
            type={vehicle.type}
            photoPath={vehicle.photoPath}
            style={{height: imageHeight}}
          />
          {isSelected && (
            <View style={[styles.checkMark, {backgroundColor: action}]}>
              <Icon icon={Check} color="onAction" size={18} />
            </View>
          )}
          <View style={styles.texts}>
            <AppText variant="heading" numberOfLines={2}>
              {formatVehicleName(vehicle, t)}
            </AppText>
            <View style={layout.wrappingRow}>
              <Plate plate={vehicle.plate} />
              {vehicle.capacity && (
                <AppText variant="caption" color="textMuted">
                  {formatQuantity(vehicle.capacity)}
                </AppText>
              )}
            </View>
          </View>
        </Card>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  title: {paddingHorizontal: 20, paddingBottom: 8},
  list: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: LIST_PADDING,
  },
  option: {
    width: ITEM_WIDTH - 8,
    marginHorizontal: 4,
    padding: 4,
    borderRadius: 20,
  },
  card: {flexGrow: 1, padding: 10, gap: 8},
  checkMark: {
    position: 'absolute',
    top: 18,
    left: 18,
    padding: 5,
    borderRadius: 14,
  },
  texts: {gap: 4, paddingHorizontal: 4, paddingBottom: 2},
});
