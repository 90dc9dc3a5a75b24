import { FilterBar } from '@/components/history/FilterBar';
import { FilterButton } from '@/components/history/FilterButton';
import { HistoryList } from '@/components/history/HistoryList';
import { Screen } from '@/components/ui/Screen';
import { useHistory } from '@/hooks/history/useHistory';

export default function HistoryScreen() {
  const history = useHistory();

  return (
    <Screen
      title="History"
      isScrollable={false}
      headerRight={history.isEmpty ? null : <FilterButton history={history} />}
    >
      <FilterBar history={history} />
      {/* Each set of filters starts at the top of its list. */}
      <HistoryList key={JSON.stringify(history.queryFilters)} history={history} />
    </Screen>
  );
}
