import {sumBy} from 'es-toolkit/math/sumBy';
import {View} from 'react-native';
import {Button} from '../components/common/Button';
import {IconButton} from '../components/common/IconButton';
import {FileText, Pencil, Plus} from '../components/common/icons';
import {layout} from '../components/common/layout';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenFooter} from '../components/common/Screen';
import {FarmOverview} from '../components/farms/FarmOverview';
import {findById, listFieldsOfFarm} from '../models/masterData';
import type {ScreenProps} from '../navigation/routes';
import {useGetMasterDataQuery} from '../redux/api/recordsApi';
import {useLocalization} from '../redux/hooks/hooks';
import {joinDetails} from '../utils/textFormatters';

export function FarmDetailScreen({
  navigation,
  route,
}: ScreenProps<'FarmDetail'>) {
  const {farmId} = route.params;
  const {t, formatArea} = useLocalization();
  const query = useGetMasterDataQuery();
  const farm = query.data && (findById(query.data.farms, farmId) ?? null);
  const fields = query.data ? listFieldsOfFarm(query.data, farmId) : [];
  const totalAreaHa = sumBy(fields, field => field.areaHa ?? 0);

  return (
    <Screen
      title={farm?.name ?? t('common.farm')}
      description={joinDetails(
        t('farms.fieldCount', {count: fields.length}),
        totalAreaHa > 0 && formatArea(totalAreaHa),
      )}
      onBack={() => navigation.goBack()}
      accessory={
        farm && (
          <IconButton
            icon={Pencil}
            color="onHeader"
            accessibilityLabel={t('farms.editFarm')}
            onPress={() => navigation.navigate('FarmEdit', {farmId})}
          />
        )
      }>
      <QueryResult query={{...query, data: farm}}>
        {loadedFarm => (
          <>
            <FarmOverview farm={loadedFarm} fields={fields} />
            <ScreenFooter>
              <View style={layout.buttonRow}>
                <Button
                  variant="secondary"
                  icon={FileText}
                  label={t('statement.title')}
                  onPress={() => navigation.navigate('Statement', {farmId})}
                  style={layout.rowButton}
                />
                <Button
                  icon={Plus}
                  label={t('farms.addField')}
                  onPress={() => navigation.navigate('FieldEdit', {farmId})}
                  style={layout.rowButton}
                />
              </View>
            </ScreenFooter>
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
