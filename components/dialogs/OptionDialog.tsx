import type {LucideIcon} from 'lucide-react-native';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Divider} from '../common/Card';
import {Icon} from '../common/Icon';
import {CircleCheck, Plus} from '../common/icons';
import {IconTile} from '../common/IconTile';
import {layout, MAIN_BUTTON_HEIGHT} from '../common/layout';
import {ListRowContent} from '../common/ListRow';
import {SearchField} from '../common/SearchField';
import {Touchable} from '../common/Touchable';
import {useSearch} from '../hooks/useSearch';
import {Dialog} from './Dialog';
import {useOpenDialog, type DialogProps} from './DialogProvider';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
}

interface OptionList<Value> {
  title: string;
  message?: string;
  options: Option<Value>[];
  /** Omit it for a menu of actions. */
  selectedValue?: Value;
  /** A button for a missing option. It receives the search text. */
  addAction?: {label: string; onPress: (query: string) => void};
}

export function OptionDialog<Value>({
  title,
  message,
  options,
  selectedValue,
  addAction,
  onSubmit,
  onCancel,
}: OptionList<Value> & DialogProps<Value>) {
  const search = useSearch(options, ({label, description}) => [
    label,
    description,
  ]);
  const isMenu = selectedValue === undefined;

  return (
    <Dialog
      title={title}
      onCancel={onCancel}
      mainButton={
        addAction && (
          <Button
            icon={Plus}
            label={addAction.label}
            onPress={() => addAction.onPress(search.query)}
            style={layout.rowButton}
          />
        )
      }>
      <SearchField search={search} />
      <FlatList
        data={search.matches}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          message ? (
            <AppText color="textMuted" style={styles.message}>
              {message}
            </AppText>
          ) : null
        }
        ItemSeparatorComponent={Divider}
        renderItem={({item: {value, label, description, icon}}) => (
          <Touchable
            role={isMenu ? 'button' : 'radio'}
            aria-checked={isMenu ? undefined : value === selectedValue}
            onPress={() => onSubmit(value)}
            style={[layout.row, styles.option]}>
            <ListRowContent
              title={label}
              description={description}
              leading={icon && <IconTile icon={icon} />}
              trailing={
                value === selectedValue && (
                  <Icon icon={CircleCheck} color="primary" />
                )
              }
            />
          </Touchable>
        )}
      />
    </Dialog>
  );
}

/** Returns a function that resolves with the chosen value, or undefined. */
export function useChooseOption() {
  const openDialog = useOpenDialog();
  return <Value,>(optionList: OptionList<Value>) =>
    openDialog<Value>(dialogProps => (
      <OptionDialog {...optionList} {...dialogProps} />
    ));
}

const styles = StyleSheet.create({
  message: {paddingBottom: 8, paddingHorizontal: 4},
  option: {
    minHeight: MAIN_BUTTON_HEIGHT,
    paddingHorizontal: 4,
    paddingVertical: 10,
  },
});
