import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {getEventGeoUri, type ZoneEvent} from '../../models/zoneEvent';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatCoordinates, joinDetails} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {CARD_RADIUS} from '../common/layout';
import {Dialog, DialogContent} from '../dialogs/Dialog';

interface EventQrDialogProps {
  event: ZoneEvent;
  utcOffsetMin: number;
  onClose: () => void;
}

export function EventQrDialog({
  event,
  utcOffsetMin,
  onClose,
}: EventQrDialogProps) {
  const {t, formatDistance, formatTime} = useLocalization();
  return (
    <Dialog
      title={joinDetails(
        t(`detail.event.${event.type}`),
        formatTime(event.at, utcOffsetMin, 'seconds'),
      )}
      cancelLabel={t('common.close')}
      onCancel={onClose}>
      <DialogContent message={t('detail.qrHint')}>
        <View
          accessible
          role="img"
          aria-label={t('detail.qrCode')}
          style={styles.code}>
          <QRCode value={getEventGeoUri(event)} size={240} quietZone={24} />
        </View>
        <AppText selectable variant="bodyStrong" isCentered>
          {joinDetails(
            formatCoordinates(event),
            `±${formatDistance(event.accuracyM)}`,
          )}
        </AppText>
      </DialogContent>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  code: {alignSelf: 'center', overflow: 'hidden', borderRadius: CARD_RADIUS},
});
