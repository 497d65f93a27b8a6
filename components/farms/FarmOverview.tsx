import {useNavigation} from '@react-navigation/native';
import {FlatList} from 'react-native';
import {FarmArtwork} from '../../assets/svgs';
import type {Farm, Field} from '../../models/farm';
import {useListUnbilledTotalsQuery} from '../../redux/api/recordsApi';
import {useLocalization} from '../../redux/hooks/hooks';
import {joinDetails} from '../../utils/textFormatters';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card, CardSegment} from '../common/Card';
import {EmptyState} from '../common/EmptyState';
import {ReceiptText} from '../common/icons';
import {layout} from '../common/layout';
import {ListRow} from '../common/ListRow';
import {Notice} from '../common/Notice';
import {SearchField} from '../common/SearchField';
import {SectionTitle} from '../common/SectionTitle';
import {useSearch} from '../hooks/useSearch';

export function FarmOverview({farm, fields}: {farm: Farm; fields: Field[]}) {
  const {t, formatArea} = useLocalization();
  const navigation = useNavigation();
  const search = useSearch(fields, field => [field.name, field.note]);

  return (
    <FlatList
      data={search.matches}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.listContent}
      ListHeaderComponentStyle={layout.listHeader}
      ListHeaderComponent={
        <>
          <UnbilledNotice farmId={farm.id} />
          {farm.note ? (
            <Card>
              <AppText selectable>{farm.note}</AppText>
            </Card>
          ) : null}
          <SearchField search={search} />
          {search.matches.length > 0 && (
            <SectionTitle>{t('farms.fields')}</SectionTitle>
          )}
          {fields.length === 0 && (
            <EmptyState
              artwork={FarmArtwork}
              title={t('farms.noFields.title')}
              message={t('farms.noFields.message')}
            />
          )}
        </>
      }
      renderItem={({item: field, index}) => (
        <CardSegment index={index} rowCount={search.matches.length}>
          <ListRow
            title={field.name}
            description={field.note ?? undefined}
            trailing={
              field.areaHa !== null && (
                <AppText color="textMuted">{formatArea(field.areaHa)}</AppText>
              )
            }
            onPress={() =>
              navigation.navigate('FieldEdit', {
                farmId: farm.id,
                fieldId: field.id,
              })
            }
          />
        </CardSegment>
      )}
    />
  );
}

function UnbilledNotice({farmId}: {farmId: string}) {
  const {t, formatDateRange} = useLocalization();
  const navigation = useNavigation();
  const unbilled = useListUnbilledTotalsQuery().data?.find(
    totals => totals.farmId === farmId,
  );
  if (!unbilled) {
    return null;
  }

  const range = {startDate: unbilled.startDate, endDate: unbilled.endDate};
  return (
    <Notice
      tone="warning"
      icon={ReceiptText}
      title={t('farms.unbilledLoads', {count: unbilled.loadCount})}
      message={joinDetails(
        t('common.operationCount', {count: unbilled.operationCount}),
        formatDateRange(range),
      )}>
      <Button
        variant="secondary"
        size="small"
        label={t('farms.showUnbilled')}
        onPress={() => navigation.navigate('Statement', {farmId, range})}
      />
    </Notice>
  );
}
