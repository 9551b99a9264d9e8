import { Button } from '../../design-system/Button';
import { EmptyState } from '../../design-system/EmptyState';
import { SearchField } from '../../design-system/SearchField';
import { wordsOf } from '../../i18n';

const t = wordsOf('discs');

export function DiscSearch({ query, onChange }) {
  return (
    <SearchField
      label={t('collection.search')}
      value={query}
      onChangeText={onChange}
    />
  );
}

export function NoMatches({ onClear }) {
  return (
    <EmptyState icon="search-outline" title={t('collection.noMatches')}>
      <Button label={t('collection.clear')} onPress={onClear} />
    </EmptyState>
  );
}
