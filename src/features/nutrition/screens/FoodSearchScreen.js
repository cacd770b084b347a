import upperFirst from 'lodash/upperFirst';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  DetailHeader,
  IconButton,
  OfflineNotice,
  Screen,
  SearchField,
  Stack,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import { spacing } from '../../../shared/theme';
import { useRecords } from '../../../storage';
import { AddMealSheet } from '../components/meal/AddMealSheet';
import { SearchFooter } from '../components/search/SearchFooter';
import { SearchResultList } from '../components/search/SearchResultList';
import { useAddMeals } from '../hooks/useAddMeals';
import { useFoodSearch } from '../hooks/useFoodSearch';
import { QUICK_ADD_DRAFT } from '../utils/mealDrafts';
import { summarizeMeals } from '../utils/nutrients';
import { formatDestination } from '../utils/slots';

export function FoodSearchScreen({ navigation, route }) {
  const { destination } = route.params;
  const today = useToday();
  const addMeals = useAddMeals();
  const [text, setText] = useState('');
  const query = text.trim();
  const search = useFoodSearch(query);
  const [selectedResult, setSelectedResult] = useState(null);
  const { data: dayMeals = [] } = useRecords('meals', {
    from: destination.date,
    to: destination.date,
  });
  const slotMeals = dayMeals.filter(({ slot }) => slot === destination.slot);

  function openFoodForm(food) {
    setSelectedResult(null);
    navigation.navigate('CustomFood', { destination, food });
  }

  const header = (
    <DetailHeader title={formatDestination(destination, today)} metric={summarizeMeals(slotMeals)}>
      <IconButton
        icon={ScanBarcode}
        label="Scan a barcode"
        onPress={() => navigation.navigate('BarcodeScanner', { destination })}
      />
    </DetailHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <Stack gap="sm" style={styles.searchBar}>
        <SearchField
          label="Search foods"
          value={text}
          onChangeText={setText}
          autoFocus
          selectTextOnFocus
        />
        <OfflineNotice message="You're offline. Searching your own and common foods." />
      </Stack>
      <SearchResultList
        query={query}
        sections={search.sections ?? []}
        loggedMeals={slotMeals}
        onSelect={setSelectedResult}
        onAdd={(draft) => addMeals([{ ...draft, ...destination }])}
        footer={
          <SearchFooter
            search={search}
            onCreateFood={() => openFoodForm({ name: upperFirst(query) })}
            onQuickAdd={() => setSelectedResult({ draft: QUICK_ADD_DRAFT })}
          />
        }
      />
      {selectedResult && (
        <AddMealSheet
          draft={selectedResult.draft}
          destination={destination}
          onClose={() => setSelectedResult(null)}
        >
          {selectedResult.customFood && (
            <Button
              label="Edit this food"
              variant="plain"
              onPress={() => openFoodForm(selectedResult.customFood)}
            />
          )}
        </AddMealSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
