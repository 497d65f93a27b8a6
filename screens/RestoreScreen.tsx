import {useState} from 'react';
import {BackupArtwork, CalendarArtwork} from '../assets/svgs';
import {RestorePreviewCards} from '../components/backup/RestorePreviewCards';
import {useRestore} from '../components/backup/useRestore';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {CircleCheck, Download, FolderOpen} from '../components/common/icons';
import {Notice} from '../components/common/Notice';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {TaskProgress} from '../components/export/TaskProgress';
import type {ScreenProps} from '../navigation/routes';
import {useLocalization} from '../redux/hooks/hooks';

export function RestoreScreen({navigation}: ScreenProps<'Restore'>) {
  const {t} = useLocalization();
  const {step, progressRatio, pickArchive, restoreArchive} = useRestore();
  const [includeDeleted, setIncludeDeleted] = useState(false);
  const hasChanges =
    includeDeleted || (step.name === 'preview' && step.preview.hasChanges);

  return (
    <Screen
      title={t('backup.restore.title')}
      description={t('backup.restore.description')}
      onBack={() => navigation.goBack()}>
      <ScreenContent>
        {step.name === 'pick' && (
          <EmptyState
            artwork={BackupArtwork}
            title={t('backup.restore.pickTitle')}
            message={t('backup.restore.pickMessage')}
          />
        )}
        {step.name === 'preview' && (
          <>
            {!hasChanges && (
              <Notice
                tone="success"
                icon={CircleCheck}
                title={t('backup.preview.noChanges')}
              />
            )}
            <RestorePreviewCards
              preview={step.preview}
              includeDeleted={includeDeleted}
              onIncludeDeletedChange={setIncludeDeleted}
            />
          </>
        )}
        {step.name === 'done' && (
          <EmptyState
            artwork={CalendarArtwork}
            title={t('backup.restore.doneTitle')}
            message={t('backup.restore.doneMessage', {
              count: step.operationCount,
            })}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <TaskProgress
          ratio={progressRatio}
          label={t('backup.restore.reading')}
        />
        {step.name === 'pick' && (
          <Button
            icon={FolderOpen}
            label={t('backup.restore.pick')}
            onPress={pickArchive}
          />
        )}
        {step.name === 'preview' && (
          <Button
            icon={Download}
            label={t('backup.restore.confirm')}
            isDisabled={!hasChanges}
            onPress={() => restoreArchive(includeDeleted)}
          />
        )}
        {step.name === 'done' && (
          <Button
            label={t('backup.restore.showDays')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Days'})}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
