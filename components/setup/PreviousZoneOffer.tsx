import {findOperationAt} from '../../models/operationDefaults';
import type {Coordinates, Zone} from '../../models/zone';
import {useListRecentOperationsQuery} from '../../redux/api/recordsApi';
import {useLocalization} from '../../redux/hooks/hooks';
import {joinDetails} from '../../utils/textFormatters';
import {CardList} from '../common/Card';
import {Repeat} from '../common/icons';
import {IconTile} from '../common/IconTile';
import {ListRow} from '../common/ListRow';

interface PreviousZoneOfferProps {
  position: Coordinates;
  onAccept: (zone: Zone) => void;
}

export function PreviousZoneOffer({
  position,
  onAccept,
}: PreviousZoneOfferProps) {
  const {t, formatDate, formatDistance} = useLocalization();
  const {data: recentOperations = []} = useListRecentOperationsQuery();
  const operation = findOperationAt(position, recentOperations);

  return (
    operation && (
      <CardList>
        <ListRow
          leading={<IconTile icon={Repeat} />}
          title={t('setup.usePreviousZone')}
          description={joinDetails(
            formatDistance(operation.zone.radiusM),
            formatDate(operation.localDate, 'medium'),
          )}
          onPress={() => onAccept(operation.zone)}
        />
      </CardList>
    )
  );
}
