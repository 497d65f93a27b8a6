import {useNavigation} from '@react-navigation/native';
import {groupBy} from 'es-toolkit/array/groupBy';
import {SectionList, StyleSheet, View} from 'react-native';
import {CalendarArtwork} from '../assets/svgs';
import {Button} from '../components/common/Button';
import {CardSegment} from '../components/common/Card';
import {EmptyState} from '../components/common/EmptyState';
import {FileText, Pencil, Play} from '../components/common/icons';
import {layout, LIST_WINDOW_SIZE} from '../components/common/layout';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {BackupReminder} from '../components/days/BackupReminder';
import {DayRow} from '../components/days/DayRow';
import {WeekChart} from '../components/days/WeekChart';
import {useToday} from '../components/hooks/useNow';
import {useListDaysInfiniteQuery} from '../redux/api/recordsApi';
import {useLocalization} from '../redux/hooks/hooks';

export function DaysScreen() {
  const {t, formatDate} = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const query = useListDaysInfiniteQuery();
  const days = query.data?.pages.flat() ?? [];
  const months = Object.entries(
    groupBy(days, day => `${day.key.slice(0, 7)}-01`),
  ).map(([key, data]) => ({key, data}));
  const latestFarmId = days[0]?.operations[0]?.farmId ?? null;

  const manualEntryButton = (
    <Button
      variant="secondary"
      size="small"
      icon={Pencil}
      label={t('days.enterByHand')}
      onPress={() => navigation.navigate('ManualOperation')}
    />
  );

  return (
    <Screen
      title={t('days.title')}
      description={t('days.description')}
      accessory={
        days.length > 0 && (
          <Button
            variant="secondary"
            size="pill"
            icon={FileText}
            label={t('statement.title')}
            onPress={() =>
              navigation.navigate('Statement', {farmId: latestFarmId})
            }
          />
        )
      }>
      <QueryResult query={query}>
        {() =>
          days.length === 0 ? (
            <ScreenContent>
              <EmptyState
                artwork={CalendarArtwork}
                title={t('days.empty.title')}
                message={t('days.empty.message')}>
                <Button
                  icon={Play}
                  label={t('operate.open')}
                  onPress={() =>
                    navigation.navigate('Tabs', {screen: 'Operate'})
                  }
                />
                {manualEntryButton}
              </EmptyState>
            </ScreenContent>
          ) : (
            <SectionList
              sections={months}
              windowSize={LIST_WINDOW_SIZE}
              stickySectionHeadersEnabled={false}
              contentContainerStyle={layout.listContent}
              onEndReached={() => query.fetchNextPage()}
              ListHeaderComponentStyle={layout.stack}
              ListHeaderComponent={
                <>
                  <WeekChart days={days} today={today} />
                  <BackupReminder />
                  {manualEntryButton}
                </>
              }
              renderSectionHeader={({section}) => (
                <View style={styles.monthTitle}>
                  <SectionTitle>
                    {formatDate(section.key, 'month')}
                  </SectionTitle>
                </View>
              )}
              renderItem={({item, index, section}) => (
                <CardSegment index={index} rowCount={section.data.length}>
                  <DayRow day={item} today={today} />
                </CardSegment>
              )}
            />
          )
        }
      </QueryResult>
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthTitle: {paddingVertical: 12},
});
