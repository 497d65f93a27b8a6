import {Info} from '../components/common/icons';
import {Notice} from '../components/common/Notice';
import {Screen} from '../components/common/Screen';
import {useTask} from '../components/hooks/useTask';
import {ZoneEditor} from '../components/setup/ZoneEditor';
import {useTracker} from '../context/RuntimeContext';
import type {Zone} from '../models/zone';
import type {ScreenProps} from '../navigation/routes';
import {useLocalization} from '../redux/hooks/hooks';

export function ZoneEditScreen({navigation, route}: ScreenProps<'ZoneEdit'>) {
  const {t} = useLocalization();
  const tracker = useTracker();
  const {runTask, isRunning} = useTask();

  const changeZone = (zone: Zone) =>
    runTask(async () => {
      await tracker.changeZone(zone);
      navigation.goBack();
    });

  return (
    <Screen
      title={t('live.editZone')}
      description={t('setup.description')}
      onBack={() => navigation.goBack()}>
      <ZoneEditor
        initialZone={route.params.zone}
        isBusy={isRunning}
        onConfirm={changeZone}>
        <Notice
          tone="info"
          icon={Info}
          title={t('setup.editNotice.title')}
          message={t('setup.editNotice.message')}
        />
      </ZoneEditor>
    </Screen>
  );
}
