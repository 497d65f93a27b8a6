import {View} from 'react-native';
import {useTracker} from '../../context/RuntimeContext';
import {useLocalization} from '../../redux/hooks/hooks';
import {exportGpsLogCsv} from '../../reports/csv/exportCsv';
import {Button} from '../common/Button';
import {Share2, Volume2} from '../common/icons';
import {layout} from '../common/layout';
import {TaskProgress} from '../export/TaskProgress';
import {useExport} from '../export/useExport';
import {useTask} from '../hooks/useTask';

export function DiagnosticsActions({hasLog}: {hasLog: boolean}) {
  const {t} = useLocalization();
  const tracker = useTracker();
  const {runTask} = useTask();
  const {exportFile, progressRatio} = useExport();

  const testFeedback = () =>
    runTask(
      () => tracker.testFeedback(),
      () => t('diagnostics.feedbackFailure', {returnObjects: true}),
    );

  const shareLog = () =>
    exportFile(
      async context =>
        exportGpsLogCsv(
          context,
          await tracker.readLog(Number.MAX_SAFE_INTEGER),
        ),
      'shareFile',
    );

  return (
    <>
      <View style={layout.buttonRow}>
        <Button
          variant="secondary"
          size="small"
          icon={Volume2}
          label={t('diagnostics.testFeedback')}
          onPress={testFeedback}
          style={layout.rowButton}
        />
        {hasLog && (
          <Button
            variant="secondary"
            size="small"
            icon={Share2}
            label={t('diagnostics.shareLog')}
            onPress={shareLog}
            style={layout.rowButton}
          />
        )}
      </View>
      <TaskProgress ratio={progressRatio} />
    </>
  );
}
