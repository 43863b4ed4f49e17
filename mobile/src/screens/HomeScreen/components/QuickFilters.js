import { ScrollView } from 'react-native';
import { Chip, toast } from '../../../components/ui';
import { Category } from '../../../generated/enums';
import { Limits } from '../../../generated/limits';
import { useSearch } from '../../../state/search';
import { makeStyles } from '../../../theme';
import { categories } from '../../../utils/labels';
import { toggled } from '../filters';

const MOST_WANTED = [
  Category.COT,
  Category.STROLLER,
  Category.CAR_SEAT,
  Category.HIGH_CHAIR,
  Category.CARRIER,
];

/** The categories with one toggled, unless that would be more than a search takes. */
export function toggleCategory(chosen, category) {
  const next = toggled(chosen, category);
  if (next.length <= Limits.searchCategories) return next;
  toast.info(`Choose up to ${Limits.searchCategories} kinds of gear.`);
  return chosen;
}

export function QuickFilters({ onSearchGear }) {
  const styles = useStyles();
  const filters = useSearch((state) => state.filters);
  const setFilters = useSearch((state) => state.setFilters);
  const rareChoices = filters.categories.filter(
    (category) => !MOST_WANTED.includes(category),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="search"
        label={filters.words ? `“${filters.words}”` : 'Gear'}
        selected={filters.words !== ''}
        onPress={onSearchGear}
      />
      <Chip
        icon="sparkles"
        label="Try before you buy"
        selected={filters.keepable}
        onPress={() => setFilters({ keepable: !filters.keepable })}
      />
      {[...rareChoices, ...MOST_WANTED].map((category) => (
        <Chip
          key={category}
          {...categories[category]}
          selected={filters.categories.includes(category)}
          onPress={() =>
            setFilters({
              categories: toggleCategory(filters.categories, category),
            })
          }
        />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space, tabBar }) => ({
  row: { flexGrow: 0 },
  chips: { gap: space(2), paddingHorizontal: tabBar.inset },
}));
