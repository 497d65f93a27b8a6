import type {FallbackProps} from 'react-error-boundary';
import {TractorArtwork} from '../assets/svgs';
import {Button} from '../components/common/Button';
import {EmptyState} from '../components/common/EmptyState';
import {CircleDot, RefreshCw} from '../components/common/icons';
import {Notice} from '../components/common/Notice';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {useAppSelector, useLocalization} from '../redux/hooks/hooks';
import {selectLiveCount} from '../redux/slices/liveSlice';

export function RenderRecoveryScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useLocalization();
  const count = useAppSelector(selectLiveCount);

  return (
    <Screen
      title={t('common.appName')}
      description={t('recovery.render.description')}>
      <ScreenContent>
        {count !== null && (
          <Notice
            tone="success"
            icon={CircleDot}
            title={t('live.countingBar', {count})}
          />
        )}
        <EmptyState
          artwork={TractorArtwork}
          title={t('recovery.render.title')}
          message={t('recovery.render.message')}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          icon={RefreshCw}
          label={t('recovery.render.restart')}
          onPress={resetErrorBoundary}
        />
      </ScreenFooter>
    </Screen>
  );
}
