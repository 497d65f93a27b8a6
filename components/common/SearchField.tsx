import {useLocalization} from '../../redux/hooks/hooks';
import type {Search} from '../hooks/useSearch';
import {AppText} from './AppText';
import {TextField} from './TextField';

/** Renders nothing for a list that is short enough to scan. */
export function SearchField({search}: {search: Search<unknown>}) {
  const {t} = useLocalization();
  if (!search.isAvailable) {
    return null;
  }
  return (
    <>
      <TextField
        label={t('common.search')}
        value={search.query}
        onChangeText={search.setQuery}
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
      />
      {search.matches.length === 0 && (
        <AppText color="textMuted" isCentered>
          {t('common.noMatches', {query: search.query.trim()})}
        </AppText>
      )}
    </>
  );
}
