import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, ErrorState, Skeleton, Stack } from '../../../../shared/components';
import { spacing } from '../../../../shared/theme';
import { DataSourceCredit } from '../DataSourceCredit';

function SearchStatus({ sections, isSearching, error, refetch }) {
  if (!sections || isSearching) return <Skeleton heights={[52, 52, 52]} />;
  if (error)
    return <ErrorState title="Couldn't search all foods" error={error} onRetry={refetch} />;
  if (sections.length > 0) return null;
  return (
    <EmptyState
      icon={SearchX}
      title="No foods found"
      message="Try a simpler word, or add it yourself."
    />
  );
}

/** Follows the results: the state of `search`, and the ways to log a food that is not listed. */
export function SearchFooter({ search, onCreateFood, onQuickAdd }) {
  return (
    <Stack style={styles.footer}>
      <SearchStatus {...search} />
      <Button
        label="Create a food"
        icon={Plus}
        variant="outline"
        isCompact
        onPress={onCreateFood}
      />
      <Button
        label="Quick add calories"
        icon={Zap}
        variant="outline"
        isCompact
        onPress={onQuickAdd}
      />
      <DataSourceCredit />
    </Stack>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: spacing.lg } });
