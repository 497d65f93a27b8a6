import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';
import {useLocalization} from '../../redux/hooks/hooks';
import {Button} from './Button';
import {Info, TriangleAlert} from './icons';
import {layout} from './layout';
import {Notice} from './Notice';

interface QueryResultProps<Data> {
  /** `data` is null if the record does not exist. */
  query: {data?: Data | null; isError: boolean; refetch: () => unknown};
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and not-found states of `query`, or its data. */
export function QueryResult<Data>({query, children}: QueryResultProps<Data>) {
  const {t} = useLocalization();
  const {primary} = useColors();

  if (query.isError) {
    return (
      <View style={layout.screenContent}>
        <Notice
          tone="danger"
          icon={TriangleAlert}
          title={t('common.loadFailure.title')}
          message={t('common.loadFailure.message')}>
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={query.refetch}
          />
        </Notice>
      </View>
    );
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        size="large"
        color={primary}
        style={styles.spinner}
      />
    );
  }
  if (query.data === null) {
    return (
      <View style={layout.screenContent}>
        <Notice
          tone="info"
          icon={Info}
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        />
      </View>
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: 32},
});
