import {isBilled, type Operation} from '../../models/operation';
import {getCharge, getTotalQuantity} from '../../models/operationFigures';
import {getZoneCenter} from '../../models/zone';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatDuration} from '../../utils/durationFormatters';
import {formatCoordinates, joinDetails} from '../../utils/textFormatters';
import {CardList} from '../common/Card';
import {SwitchRow} from '../common/SwitchRow';
import {ValueRow} from '../common/ValueRow';
import {useSetBilled} from '../statement/useSetBilled';

export function OperationFacts({operation}: {operation: Operation}) {
  const {
    t,
    formatArea,
    formatDate,
    formatMoney,
    formatPrice,
    formatQuantity,
    formatRate,
    formatTimeRange,
  } = useLocalization();
  const setBilled = useSetBilled();
  const {capacity, pausedDurationMs, price, zone} = operation;
  const {areaHa} = operation.snapshot;
  const quantity = getTotalQuantity(operation);
  const charge = getCharge(operation);

  const facts = [
    {label: t('common.farm'), value: operation.snapshot.farmName},
    {
      label: t('detail.time'),
      value: joinDetails(
        formatDate(operation.localDate, 'short'),
        formatTimeRange(operation),
      ),
    },
    {
      label: t('detail.pause'),
      value: pausedDurationMs > 0 && formatDuration(pausedDurationMs),
    },
    {label: t('common.material'), value: operation.material},
    {
      label: t('operationForm.capacity'),
      value: capacity && formatQuantity(capacity),
    },
    {
      label: t('farms.area'),
      value:
        areaHa !== null &&
        joinDetails(
          formatArea(areaHa),
          quantity && formatRate(quantity, areaHa),
        ),
    },
    {label: t('common.driver'), value: operation.driverName},
    {
      label: t('detail.zoneCenter'),
      value: zone && formatCoordinates(getZoneCenter(zone)),
    },
    {
      label: t('common.price'),
      value:
        price &&
        joinDetails(
          formatPrice(price),
          charge ? formatMoney(charge) : t('detail.priceMismatch'),
        ),
    },
  ];

  return (
    <CardList>
      {facts.map(({label, value}) =>
        value ? <ValueRow key={label} label={label} value={value} /> : null,
      )}
      <SwitchRow
        label={t('common.billed')}
        value={isBilled(operation)}
        onChange={value => setBilled([operation], value)}
      />
    </CardList>
  );
}
