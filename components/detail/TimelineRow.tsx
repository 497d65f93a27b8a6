import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import type {TimelineEntry} from '../../models/timeline';
import {getZoneCenter} from '../../models/zone';
import type {ZoneEvent} from '../../models/zoneEvent';
import {useLocalization} from '../../redux/hooks/hooks';
import {formatCorrectionCause} from '../../utils/correctionTexts';
import type {Localization} from '../../utils/localization';
import {formatCoordinates, joinDetails} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {CircleDashed, LogIn, LogOut, Pause, X} from '../common/icons';
import {ListRow} from '../common/ListRow';
import {useOpenDialog} from '../dialogs/DialogProvider';
import {EventQrDialog} from './EventQrDialog';

const EVENT_ICONS = {enter: LogIn, exit: LogOut};

interface EntryContent {
  title: string;
  description: string;
  /** The load number, or an icon for an entry that is not a load. */
  marker: number | LucideIcon;
}

function getEntryContent(
  entry: TimelineEntry,
  utcOffsetMin: number,
  localization: Localization,
): EntryContent {
  const {t, formatDistance, formatTimeRange} = localization;
  switch (entry.type) {
    case 'event': {
      const {event, removal, loadNumber} = entry;
      const title = t(`detail.event.${event.type}`);
      return removal
        ? {
            title,
            description: `${formatCoordinates(event)}\n${t('detail.removed', {cause: formatCorrectionCause(removal, t)})}`,
            marker: X,
          }
        : {
            title,
            description: formatCoordinates(event),
            marker: loadNumber ?? EVENT_ICONS[event.type],
          };
    }
    case 'addedLoad':
      return {
        title: t('detail.addedLoad'),
        description: formatCorrectionCause(entry.correction, t),
        marker: entry.loadNumber,
      };
    case 'pause':
      return {
        title: t('detail.pause'),
        description: formatTimeRange({...entry.pause, utcOffsetMin}),
        marker: Pause,
      };
    case 'zoneChange': {
      const {zone} = entry.zoneChange;
      return {
        title: t('detail.zoneChanged'),
        description: joinDetails(
          formatCoordinates(getZoneCenter(zone)),
          formatDistance(zone.radiusM),
        ),
        marker: CircleDashed,
      };
    }
  }
}

function EntryRow({
  entry,
  utcOffsetMin,
}: {
  entry: TimelineEntry;
  utcOffsetMin: number;
}) {
  const localization = useLocalization();
  const openDialog = useOpenDialog();
  const {marker, ...texts} = getEntryContent(entry, utcOffsetMin, localization);

  function showQrCode(event: ZoneEvent) {
    return openDialog(({onCancel}) => (
      <EventQrDialog
        event={event}
        utcOffsetMin={utcOffsetMin}
        onClose={onCancel}
      />
    ));
  }

  return (
    <ListRow
      {...texts}
      leading={<Marker marker={marker} />}
      trailing={
        entry.at !== null && (
          <AppText variant="bodyStrong">
            {localization.formatTime(entry.at, utcOffsetMin)}
          </AppText>
        )
      }
      onPress={
        entry.type === 'event' ? () => showQrCode(entry.event) : undefined
      }
    />
  );
}

// `listTimeline` creates new entries on each call, so they are compared by value.
export const TimelineRow = memo(EntryRow, isEqual);

function Marker({marker}: Pick<EntryContent, 'marker'>) {
  const {primary, tint} = useColors();
  const isLoad = typeof marker === 'number';
  return (
    <View style={[styles.marker, {backgroundColor: isLoad ? primary : tint}]}>
      {isLoad ? (
        <AppText
          variant="figureSmall"
          color="onPrimary"
          maxFontSizeMultiplier={1}>
          {marker}
        </AppText>
      ) : (
        <Icon icon={marker} color="primary" size={20} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
