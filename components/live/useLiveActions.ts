import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import {useTracker} from '../../context/RuntimeContext';
import {isPaused, type OperationRecord} from '../../models/operationRecord';
import type {Zone} from '../../models/zone';
import {useLocalization} from '../../redux/hooks/hooks';
import {
  ArrowRightToLine,
  CircleDashed,
  Flag,
  Pause,
  Play,
  Plus,
  Undo2,
} from '../common/icons';
import {useConfirm} from '../dialogs/useConfirm';
import {useTask} from '../hooks/useTask';

export interface LiveAction {
  label: string;
  icon: LucideIcon;
  isBusy?: boolean;
  onPress: () => void;
}

export function useLiveActions(record: OperationRecord, zone: Zone) {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const tracker = useTracker();
  const confirm = useConfirm();
  const {runTask} = useTask();
  const endTask = useTask();
  const {finalCount} = record.operation;

  const changeCount = (
    action: 'undo' | 'add',
    newCount: number,
    command: () => Promise<void>,
  ) =>
    runTask(async () => {
      const isConfirmed = await confirm({
        title: t(`live.${action}.title`),
        message: t('live.countChange', {oldCount: finalCount, newCount}),
        confirmLabel: t(`live.${action}.confirm`),
      });
      if (isConfirmed) {
        await command();
      }
    });

  const endOperation = () =>
    endTask.runTask(async () => {
      const operationId = await tracker.endOperation();
      navigation.navigate('EndReview', {operationId});
    });

  return {
    undo: {
      label: t('live.undo.button'),
      icon: Undo2,
      onPress: () =>
        changeCount('undo', finalCount - 1, () => tracker.undoLastLoad()),
    },
    add: {
      label: t('live.add.button'),
      icon: Plus,
      onPress: () =>
        changeCount('add', finalCount + 1, () => tracker.addLoad()),
    },
    pause: {
      label: t(isPaused(record) ? 'live.resume' : 'live.pause'),
      icon: isPaused(record) ? Play : Pause,
      onPress: () => runTask(() => tracker.setPaused(!isPaused(record))),
    },
    nextField: {
      label: t('live.nextField.title'),
      icon: ArrowRightToLine,
      onPress: () => navigation.navigate('NextField'),
    },
    editZone: {
      label: t('live.editZone'),
      icon: CircleDashed,
      onPress: () => navigation.navigate('ZoneEdit', {zone}),
    },
    end: {
      label: t('live.end'),
      icon: Flag,
      isBusy: endTask.isRunning,
      onPress: endOperation,
    },
  } satisfies Record<string, LiveAction>;
}
