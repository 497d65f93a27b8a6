import {StyleSheet, View} from 'react-native';
import type {OperationRecord} from '../../models/operationRecord';
import type {Zone} from '../../models/zone';
import {useLocalization} from '../../redux/hooks/hooks';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {Ellipsis} from '../common/icons';
import {layout, SCREEN_PADDING} from '../common/layout';
import {useChooseOption} from '../dialogs/OptionDialog';
import {useIsCompact} from '../hooks/useIsCompact';
import {useLiveActions, type LiveAction} from './useLiveActions';

export function LiveActions({
  record,
  zone,
}: {
  record: OperationRecord;
  zone: Zone;
}) {
  const isCompact = useIsCompact();
  const {undo, add, pause, nextField, editZone, end} = useLiveActions(
    record,
    zone,
  );
  const hasNoLoad = record.operation.finalCount === 0;

  return isCompact ? (
    <View style={[styles.actions, styles.row]}>
      <Button
        variant="secondary"
        label={undo.label}
        onPress={undo.onPress}
        isDisabled={hasNoLoad}
        style={layout.fill}
      />
      <MoreButton actions={[add, pause, nextField, editZone]} />
      <Button
        label={end.label}
        isBusy={end.isBusy}
        onPress={end.onPress}
        style={layout.fill}
      />
    </View>
  ) : (
    <View style={styles.actions}>
      <View style={styles.row}>
        <Button
          variant="secondary"
          {...undo}
          isDisabled={hasNoLoad}
          style={layout.fill}
        />
        <Button variant="secondary" {...add} style={layout.fill} />
      </View>
      <View style={styles.row}>
        <Button variant="secondary" {...pause} style={layout.fill} />
        <MoreButton actions={[nextField, editZone]} />
        <Button {...end} style={styles.endButton} />
      </View>
    </View>
  );
}

function MoreButton({actions}: {actions: LiveAction[]}) {
  const {t} = useLocalization();
  const chooseOption = useChooseOption();

  async function chooseAction() {
    const action = await chooseOption({
      title: t('live.more'),
      options: actions.map(value => ({...value, value})),
    });
    action?.onPress();
  }

  return (
    <IconButton
      variant="outlined"
      icon={Ellipsis}
      accessibilityLabel={t('live.more')}
      onPress={chooseAction}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: 10,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 6,
    paddingBottom: 10,
  },
  row: {flexDirection: 'row', gap: 8},
  endButton: {width: '49%'},
});
