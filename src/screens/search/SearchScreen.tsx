import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { EventRowsSkeleton } from '@/components/EventRow';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { StatusMessage, type StatusMessageProps } from '@/components/ui/StatusMessage';
import { colors } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { formatList } from '@/models/listFormat';
import type { SearchQuery } from '@/models/searchIndex';

import type { ScreenProps } from '../screenProps';
import { SearchExamples } from './SearchExamples';
import { SearchField } from './SearchField';
import { SearchFilters } from './SearchFilters';
import { SearchResults } from './SearchResults';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation(['search', 'app']);
  const { search } = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['search'],
    queryFn: search.loadSearch,
  });
  const [query, setQuery] = useState<SearchQuery>({ text: '' });
  const [areFiltersExpanded, setAreFiltersExpanded] = useState(false);

  const deferredQuery = useDeferredValue(query);
  const { text, frontId, kind, minSeverity } = deferredQuery;
  const hasFilter = Boolean(frontId ?? kind ?? minSeverity);
  const isQueryEmpty = text.trim() === '' && !hasFilter;
  const entries = useMemo(() => data?.index.findEntries(deferredQuery), [data, deferredQuery]);

  function getMessage(): StatusMessageProps | null {
    if (!data) {
      if (!isError || isFetching) return null;
      const action = { label: t('app:tryAgain'), onPress: () => void refetch() };
      return { icon: faWifi, title: t('app:needsConnection'), description: t('notCached'), action };
    }
    if (isQueryEmpty) {
      const title = t('initial', { count: data.index.entryCount });
      return { icon: faMagnifyingGlass, title, description: t('initialHint') };
    }
    if (entries?.length) return null;
    const action = hasFilter
      ? { label: t('clearFilters'), onPress: () => setQuery({ text }) }
      : undefined;
    return { icon: faMagnifyingGlass, title: t('none'), description: t('noneHint'), action };
  }
  const message = getMessage();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader onBack={navigation.goBack}>
        <SearchField value={query.text} onChange={(value) => setQuery({ ...query, text: value })} />
        <IconButton
          icon={faSliders}
          label={areFiltersExpanded ? t('fewerFilters') : t('moreFilters')}
          color={areFiltersExpanded ? colors.action : colors.text}
          onPress={() => setAreFiltersExpanded(!areFiltersExpanded)}
        />
      </ScreenHeader>
      {data && data.missingYears.length > 0 && (
        <Banner
          icon={faWifi}
          message={t('missingYears', { years: formatList(data.missingYears.map(String)) })}
        />
      )}
      <SearchFilters query={query} isExpanded={areFiltersExpanded} onChange={setQuery} />
      {message && (
        <ScrollPage>
          <StatusMessage {...message}>
            {data && isQueryEmpty && (
              <SearchExamples onSelect={(example) => setQuery({ text: example })} />
            )}
          </StatusMessage>
        </ScrollPage>
      )}
      {!message && !entries && <EventRowsSkeleton />}
      {!message && entries && (
        <SearchResults
          key={JSON.stringify(deferredQuery)}
          entries={entries}
          onOpenEvent={(eventId) => navigation.navigate('StrikeDetail', { eventId })}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
