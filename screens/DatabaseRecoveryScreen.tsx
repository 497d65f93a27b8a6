import {AppText} from '../components/common/AppText';
import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {RefreshCw, Share2, TriangleAlert} from '../components/common/icons';
import {Notice} from '../components/common/Notice';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {useTask} from '../components/hooks/useTask';
import {useServices} from '../context/RuntimeContext';
import {useLocalization} from '../redux/hooks/hooks';
import {DATABASE_PATH} from '../services/SqlDatabase';

interface DatabaseRecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseRecoveryScreen({
  error,
  onRetry,
}: DatabaseRecoveryScreenProps) {
  const {t} = useLocalization();
  const {shareService} = useServices();
  const {runTask} = useTask();

  const shareDatabase = () =>
    runTask(
      () =>
        shareService.shareFile({
          path: DATABASE_PATH,
          mimeType: 'application/octet-stream',
        }),
      () => t('common.shareFailure', {returnObjects: true}),
    );

  return (
    <Screen
      title={t('common.appName')}
      description={t('recovery.database.description')}>
      <ScreenContent>
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title={t('recovery.database.title')}
          message={t('recovery.database.message')}
        />
        <SectionTitle>{t('recovery.details')}</SectionTitle>
        <Card>
          <AppText selectable variant="caption" color="textMuted">
            {String(error)}
          </AppText>
        </Card>
      </ScreenContent>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon={Share2}
          label={t('recovery.database.share')}
          onPress={shareDatabase}
        />
        <Button icon={RefreshCw} label={t('common.retry')} onPress={onRetry} />
      </ScreenFooter>
    </Screen>
  );
}
