import type {OperationDetails} from '../../models/operation';
import type {Price} from '../../models/price';
import type {TimeSpan} from '../../models/timeSpan';
import {useGetMasterDataQuery} from '../../redux/api/recordsApi';
import {useLocalization} from '../../redux/hooks/hooks';
import {QueryResult} from '../common/QueryResult';
import {OperationDetailsForm} from './OperationDetailsForm';
import {PriceRow} from './PriceRow';
import {TimeSpanCard} from './TimeSpanCard';

export interface OperationDraft {
  details: OperationDetails;
  span: TimeSpan;
  price: Price | null;
}

interface OperationEditorProps {
  draft: OperationDraft;
  isModeEditable: boolean;
  onChange: (draft: OperationDraft) => void;
}

/** The fields of an operation that is entered by hand or corrected afterwards. */
export function OperationEditor({
  draft,
  isModeEditable,
  onChange,
}: OperationEditorProps) {
  const {t} = useLocalization();
  const query = useGetMasterDataQuery();
  const {details} = draft;

  return (
    <>
      <TimeSpanCard
        span={draft.span}
        onChange={span => onChange({...draft, span})}
      />
      <QueryResult query={query}>
        {masterData => (
          <OperationDetailsForm
            masterData={masterData}
            details={details}
            isModeEditable={isModeEditable}
            onChange={changes =>
              onChange({...draft, details: {...details, ...changes}})
            }
            onVehicleChange={({id, capacity, price}) =>
              onChange({
                ...draft,
                price,
                details: {...details, vehicleId: id, capacity},
              })
            }>
            <PriceRow
              label={t('common.price')}
              message={t('operationForm.priceMessage')}
              price={draft.price}
              unit={details.capacity?.unit}
              onChange={price => onChange({...draft, price})}
            />
          </OperationDetailsForm>
        )}
      </QueryResult>
    </>
  );
}
