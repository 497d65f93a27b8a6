import {useTracker} from '../../context/RuntimeContext';
import {reviewLoads} from '../../counting/reviewLoads';
import {suggestZone} from '../../counting/zoneSuggestion';
import {getDistanceM, getZoneCenter, type Zone} from '../../models/zone';
import {useAppSelector, useLocalization} from '../../redux/hooks/hooks';
import {selectLiveOperation} from '../../redux/slices/liveSlice';
import {Button} from '../common/Button';
import {CircleDashed} from '../common/icons';
import {Notice} from '../common/Notice';
import {Dialog, DialogContent} from '../dialogs/Dialog';
import {useTask} from '../hooks/useTask';
import {FindingList} from '../review/FindingList';

export function FindingsDialog({onClose}: {onClose: () => void}) {
  const {t} = useLocalization();
  const tracker = useTracker();
  const liveOperation = useAppSelector(selectLiveOperation);
  const suggestedZone = liveOperation && suggestZone(liveOperation.record);

  return (
    <Dialog
      title={t('live.findings.title')}
      cancelLabel={t('common.close')}
      onCancel={onClose}>
      {liveOperation && (
        <DialogContent message={t('live.findings.message')}>
          {suggestedZone && (
            <ZoneSuggestion
              zone={liveOperation.zone}
              suggestedZone={suggestedZone}
            />
          )}
          <FindingList
            findings={reviewLoads(liveOperation.record)}
            utcOffsetMin={liveOperation.record.operation.utcOffsetMin}
            onResolve={(findingKey, isApplied) =>
              tracker.resolveFinding(findingKey, isApplied)
            }
          />
        </DialogContent>
      )}
    </Dialog>
  );
}

function ZoneSuggestion({
  zone,
  suggestedZone,
}: {
  zone: Zone;
  suggestedZone: Zone;
}) {
  const {t, formatDistance} = useLocalization();
  const tracker = useTracker();
  const {runTask} = useTask();
  const message =
    suggestedZone.radiusM === zone.radiusM
      ? t('live.zoneSuggestion.center', {
          distance: formatDistance(
            getDistanceM(getZoneCenter(zone), getZoneCenter(suggestedZone)),
          ),
        })
      : t('live.zoneSuggestion.radius', {
          oldRadius: formatDistance(zone.radiusM),
          newRadius: formatDistance(suggestedZone.radiusM),
        });

  return (
    <Notice
      tone="info"
      icon={CircleDashed}
      title={t('live.zoneSuggestion.title')}
      message={message}>
      <Button
        size="small"
        label={t('live.zoneSuggestion.apply')}
        onPress={() => runTask(() => tracker.changeZone(suggestedZone))}
      />
    </Notice>
  );
}
