import {View} from 'react-native';
import type {Finding} from '../../models/correction';
import {useLocalization} from '../../redux/hooks/hooks';
import {describeCorrection} from '../../utils/correctionTexts';
import {Button} from '../common/Button';
import {CircleCheck, CircleQuestionMark, TriangleAlert} from '../common/icons';
import {layout} from '../common/layout';
import {Notice} from '../common/Notice';
import {useTask} from '../hooks/useTask';

const STATUS_ICONS = {
  open: CircleQuestionMark,
  applied: TriangleAlert,
  reversed: CircleCheck,
};

interface FindingListProps {
  findings: Finding[];
  utcOffsetMin: number;
  onResolve: (findingKey: string, isApplied: boolean) => Promise<void>;
}

/** Each finding in one sentence, with its answers or its one-tap reversal. */
export function FindingList({
  findings,
  utcOffsetMin,
  onResolve,
}: FindingListProps) {
  const localization = useLocalization();
  const {t} = localization;
  const {runTask} = useTask();

  return findings.map(finding => {
    const {findingKey, type, status} = finding;
    const isOpen = status === 'open';
    const resolveFinding = (isApplied: boolean) =>
      runTask(() => onResolve(findingKey, isApplied));
    return (
      <Notice
        key={findingKey}
        tone={status === 'reversed' ? 'info' : 'warning'}
        icon={STATUS_ICONS[status]}
        title={t(`review.finding.${type}.${status}`)}
        message={describeCorrection(finding, utcOffsetMin, localization)}>
        <View style={layout.buttonRow}>
          {status !== 'reversed' && (
            <Button
              variant="secondary"
              size="small"
              label={t(
                `review.finding.${type}.${isOpen ? 'answerReverse' : 'reverse'}`,
              )}
              onPress={() => resolveFinding(false)}
              style={layout.rowButton}
            />
          )}
          {status !== 'applied' && (
            <Button
              variant="secondary"
              size="small"
              label={t(
                `review.finding.${type}.${isOpen ? 'answerApply' : 'apply'}`,
              )}
              onPress={() => resolveFinding(true)}
              style={layout.rowButton}
            />
          )}
        </View>
      </Notice>
    );
  });
}
