import {FlatList} from 'react-native';
import {ZoneArtwork} from '../assets/svgs';
import {AppText} from '../components/common/AppText';
import {CardSegment} from '../components/common/Card';
import {EmptyState} from '../components/common/EmptyState';
import {layout, LIST_WINDOW_SIZE} from '../components/common/layout';
import {QueryResult} from '../components/common/QueryResult';
import {Screen} from '../components/common/Screen';
import {DiagnosticsActions} from '../components/diagnostics/DiagnosticsActions';
import {LiveReadings} from '../components/diagnostics/LiveReadings';
import {LogHeader} from '../components/diagnostics/LogHeader';
import {LogRow} from '../components/diagnostics/LogRow';
import {useIsVisible} from '../components/hooks/useIsVisible';
import {useReadGpsLogQuery} from '../redux/api/recordsApi';
import {useAppSelector, useLocalization} from '../redux/hooks/hooks';
import {selectLiveOperation} from '../redux/slices/liveSlice';

const LOG_POLLING_INTERVAL_MS = 1_000;

export function DiagnosticsScreen() {
  const {t} = useLocalization();
  const isVisible = useIsVisible();
  const liveOperation = useAppSelector(selectLiveOperation);
  const query = useReadGpsLogQuery(undefined, {
    skip: !isVisible,
    refetchOnMountOrArgChange: true,
    pollingInterval: liveOperation ? LOG_POLLING_INTERVAL_MS : 0,
  });
  const entries = query.data ?? [];

  return (
    <Screen
      title={t('diagnostics.title')}
      description={t('diagnostics.description')}>
      <FlatList
        data={entries}
        windowSize={LIST_WINDOW_SIZE}
        keyExtractor={entry => String(entry.id)}
        contentContainerStyle={layout.listContent}
        ListHeaderComponentStyle={layout.stack}
        ListHeaderComponent={
          <>
            {liveOperation ? (
              <LiveReadings liveOperation={liveOperation} />
            ) : (
              <EmptyState
                artwork={ZoneArtwork}
                title={t('diagnostics.idle.title')}
                message={t('diagnostics.idle.message')}
              />
            )}
            <DiagnosticsActions hasLog={entries.length > 0} />
            {entries.length > 0 && <LogHeader onCleared={query.refetch} />}
          </>
        }
        ListEmptyComponent={
          <QueryResult query={query}>
            {() => (
              <AppText
                variant="caption"
                color="textMuted"
                isCentered
                style={layout.screenContent}>
                {t('diagnostics.emptyLog')}
              </AppText>
            )}
          </QueryResult>
        }
        renderItem={({item, index}) => (
          <CardSegment index={index} rowCount={entries.length}>
            <LogRow {...item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
