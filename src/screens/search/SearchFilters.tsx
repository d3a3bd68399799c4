import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@/components/ui/FilterChips';
import { FRONT_NAMES, KIND_NAMES, SEVERITY_LEVELS } from '@/constants/vocabulary';
import { EVENT_KINDS, FRONT_IDS } from '@/models/api';
import type { SearchQuery } from '@/models/searchIndex';

interface SearchFiltersProps {
  query: SearchQuery;
  /** When false, the kind and severity rows appear only while they filter. */
  isExpanded: boolean;
  onChange: (query: SearchQuery) => void;
}

export function SearchFilters({ query, isExpanded, onChange }: SearchFiltersProps): ReactNode {
  const { t } = useTranslation('search');
  return (
    <View style={styles.filters}>
      <FilterChips
        allLabel={t('allFronts')}
        options={FRONT_IDS}
        getLabel={(frontId) => FRONT_NAMES[frontId]}
        value={query.frontId}
        onChange={(frontId) => onChange({ ...query, frontId })}
      />
      {(isExpanded || query.kind !== undefined) && (
        <FilterChips
          allLabel={t('allKinds')}
          options={EVENT_KINDS}
          getLabel={(kind) => KIND_NAMES[kind]}
          value={query.kind}
          onChange={(kind) => onChange({ ...query, kind })}
        />
      )}
      {(isExpanded || query.minSeverity !== undefined) && (
        <FilterChips<number>
          allLabel={t('anySeverity')}
          options={SEVERITY_LEVELS.slice(1)}
          getLabel={(severity) => t('minSeverity', { severity })}
          value={query.minSeverity}
          onChange={(minSeverity) => onChange({ ...query, minSeverity })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: 8, paddingBottom: 2 },
});
