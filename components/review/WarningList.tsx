import type {Operation} from '../../models/operation';
import {useLocalization} from '../../redux/hooks/hooks';
import {describeWarning} from '../../utils/warningTexts';
import {TriangleAlert} from '../common/icons';
import {Notice} from '../common/Notice';

export function WarningList({operation}: {operation: Operation}) {
  const localization = useLocalization();
  return operation.warnings.map(warning => (
    <Notice
      key={warning.code}
      tone="warning"
      icon={TriangleAlert}
      {...describeWarning(warning, operation.mode, localization)}
    />
  ));
}
