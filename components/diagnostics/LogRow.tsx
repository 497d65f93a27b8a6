import {memo} from 'react';
import {useServices} from '../../context/RuntimeContext';
import type {GpsLogEntry} from '../../models/gpsLog';
import {useLocalization} from '../../redux/hooks/hooks';
import {joinDetails} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Icon} from '../common/Icon';
import {Check, RefreshCw} from '../common/icons';
import {layout} from '../common/layout';
import {Row} from '../common/Row';

/** Takes the entry's values as props, so that polling renders only new rows. */
export const LogRow = memo(
  ({type, at, distanceM, accuracyM, rejected}: GpsLogEntry) => {
    const {t, formatDistance, formatTime} = useLocalization();
    const {clock} = useServices();
    const isRestart = type === 'restart';

    return (
      <Row>
        <AppText variant="time" color="textMuted" style={layout.fixed}>
          {formatTime(at, clock.getUtcOffsetMin(at), 'seconds')}
        </AppText>
        <AppText variant="caption" style={layout.fill}>
          {isRestart
            ? t('diagnostics.restart')
            : joinDetails(
                distanceM !== null && formatDistance(distanceM),
                accuracyM !== null && `±${formatDistance(accuracyM)}`,
              )}
        </AppText>
        {rejected ? (
          <Badge
            tone={rejected === 'accuracy' ? 'warning' : 'danger'}
            label={t(`diagnostics.rejected.${rejected}`)}
          />
        ) : (
          <Icon
            icon={isRestart ? RefreshCw : Check}
            color={isRestart ? 'primary' : 'success'}
            size={20}
          />
        )}
      </Row>
    );
  },
);
