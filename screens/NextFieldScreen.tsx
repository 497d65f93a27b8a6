import {useState} from 'react';
import {Button} from '../components/common/Button';
import {CardList} from '../components/common/Card';
import {ChipGroup} from '../components/common/ChipGroup';
import {ArrowRightToLine, Info} from '../components/common/icons';
import {Notice} from '../components/common/Notice';
import {QueryResult} from '../components/common/QueryResult';
import {Screen, ScreenContent, ScreenFooter} from '../components/common/Screen';
import {SectionTitle} from '../components/common/SectionTitle';
import {useTask} from '../components/hooks/useTask';
import {FarmRow} from '../components/operationForm/FarmRow';
import {FieldRow} from '../components/operationForm/FieldRow';
import {useTracker} from '../context/RuntimeContext';
import {findById, type MasterData} from '../models/masterData';
import type {FieldSelection} from '../models/operation';
import type {ScreenProps} from '../navigation/routes';
import {useGetMasterDataQuery} from '../redux/api/recordsApi';
import {useAppSelector, useLocalization} from '../redux/hooks/hooks';
import {selectLiveOperation} from '../redux/slices/liveSlice';
import type {FieldChange, LiveOperation} from '../tracking/trackerTypes';

const LOAD_DESTINATIONS = ['finished_field', 'next_field', 'empty'] as const;

export function NextFieldScreen({navigation}: ScreenProps<'NextField'>) {
  const {t} = useLocalization();
  const tracker = useTracker();
  const {runTask, isRunning} = useTask();
  const query = useGetMasterDataQuery();
  const liveOperation = useAppSelector(selectLiveOperation);

  const changeField = (change: FieldChange) =>
    runTask(async () => {
      const operationId = await tracker.changeField(change);
      navigation.replace('EndReview', {operationId});
    });

  return (
    <Screen
      title={t('live.nextField.title')}
      description={t('live.nextField.description')}
      onBack={() => navigation.goBack()}>
      <QueryResult query={query}>
        {masterData =>
          liveOperation && (
            <NextFieldForm
              masterData={masterData}
              liveOperation={liveOperation}
              isBusy={isRunning}
              onSubmit={changeField}
            />
          )
        }
      </QueryResult>
    </Screen>
  );
}

interface NextFieldFormProps {
  masterData: MasterData;
  liveOperation: LiveOperation;
  isBusy: boolean;
  onSubmit: (change: FieldChange) => void;
}

function NextFieldForm({
  masterData,
  liveOperation,
  isBusy,
  onSubmit,
}: NextFieldFormProps) {
  const {t} = useLocalization();
  const {operation} = liveOperation.record;
  const [{farmId, fieldId}, setSelection] = useState<FieldSelection>({
    farmId: operation.farmId,
    fieldId: null,
  });
  const [destination, setDestination] = useState<
    (typeof LOAD_DESTINATIONS)[number] | null
  >(null);
  // Inside the zone the vehicle is loading for the next field or has unloaded.
  const mayHaveLoad = liveOperation.side !== 'inside';
  const hasNextField =
    fieldId === null
      ? farmId !== operation.farmId
      : fieldId !== operation.fieldId;
  const destinationLabels = {
    finished_field:
      operation.snapshot.fieldName ?? t('live.nextField.finishedField'),
    next_field:
      findById(masterData.fields, fieldId)?.name ?? t('live.nextField.title'),
    empty: t('live.nextField.empty'),
  };

  return (
    <>
      <ScreenContent>
        <CardList>
          <FarmRow
            farms={masterData.farms}
            farmId={farmId}
            placeholder={t('common.choose')}
            onChange={id => setSelection({farmId: id, fieldId: null})}
          />
          {(farmId !== null || masterData.fields.length > 0) && (
            <FieldRow
              masterData={masterData}
              selection={{farmId, fieldId}}
              placeholder={t('common.choose')}
              onChange={setSelection}
            />
          )}
        </CardList>
        {mayHaveLoad && hasNextField && (
          <>
            <SectionTitle>{t('live.nextField.loadQuestion')}</SectionTitle>
            <ChipGroup
              accessibilityLabel={t('live.nextField.loadQuestion')}
              values={LOAD_DESTINATIONS}
              selectedValue={destination}
              getLabel={value => destinationLabels[value]}
              onSelect={setDestination}
            />
          </>
        )}
        <Notice
          tone="info"
          icon={Info}
          title={t('live.nextField.noticeTitle')}
          message={t('live.nextField.noticeMessage')}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          icon={ArrowRightToLine}
          label={t('live.nextField.confirm')}
          isBusy={isBusy}
          isDisabled={!hasNextField || (mayHaveLoad && destination === null)}
          onPress={() =>
            onSubmit({
              farmId,
              fieldId,
              loadOnBoard:
                mayHaveLoad && destination !== 'empty' ? destination : null,
            })
          }
        />
      </ScreenFooter>
    </>
  );
}
