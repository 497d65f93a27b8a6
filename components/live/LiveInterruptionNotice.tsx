import {useTracker} from '../../context/RuntimeContext';
import {useLocalization} from '../../redux/hooks/hooks';
import type {LiveInterruption} from '../../redux/slices/liveInterruption';
import {Button} from '../common/Button';
import {HardDrive, LocateOff, Pause, Play} from '../common/icons';
import {Notice} from '../common/Notice';
import {useTask} from '../hooks/useTask';
import {LocationBlockerNotice} from '../permissions/LocationBlockerNotice';

export function LiveInterruptionNotice({
  interruption,
}: {
  interruption: LiveInterruption;
}) {
  const {t} = useLocalization();
  const tracker = useTracker();
  const {runTask} = useTask();

  switch (interruption) {
    case 'paused':
      return (
        <Notice
          tone="warning"
          icon={Pause}
          title={t('live.pauseNotice.title')}
          message={t('live.pauseNotice.message')}>
          <Button
            icon={Play}
            label={t('live.resumeCounting')}
            onPress={() => runTask(() => tracker.setPaused(false))}
          />
        </Notice>
      );
    case 'storage_failure':
      return (
        <Notice
          tone="danger"
          icon={HardDrive}
          title={t('live.storageFailure.title')}
          message={t('live.storageFailure.message')}
        />
      );
    case 'location_failure':
      return (
        <Notice
          tone="danger"
          icon={LocateOff}
          title={t('live.locationFailure.title')}
          message={t('live.locationFailure.message')}
        />
      );
    default:
      return <LocationBlockerNotice blocker={interruption} />;
  }
}
