import {useNavigation} from '@react-navigation/native';
import {useTracker} from '../../context/RuntimeContext';
import type {OperationSetup} from '../../models/operation';
import {useLocalization} from '../../redux/hooks/hooks';
import {useTask} from '../hooks/useTask';
import {useLocationGate} from '../permissions/useLocationGate';

/** Both functions begin counting and then show Live Operation. */
export function useStartOperation(onStarted?: () => void) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const tracker = useTracker();
  const runWithLocation = useLocationGate();
  const {runTask, isRunning} = useTask();

  const beginCounting = (command: () => Promise<unknown>) =>
    runTask(
      () =>
        runWithLocation(async () => {
          await command();
          onStarted?.();
          navigation.navigate('Tabs', {screen: 'Operate'}, {pop: true});
        }),
      () => t('operate.startFailure', {returnObjects: true}),
    );

  return {
    isStarting: isRunning,
    startOperation: (setup: OperationSetup) =>
      beginCounting(() => tracker.startOperation(setup)),
    continueOperation: (operationId: string) =>
      beginCounting(() => tracker.continueOperation(operationId)),
  };
}
