import { useState } from 'react';
import { Input } from '../../../components/form';
import {
  Button,
  CategoryIcon,
  Sheet,
  Stack,
  Tappable,
  Text,
} from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { useSearch } from '../../../state/search';
import { makeStyles } from '../../../theme';
import { categories, toOptions } from '../../../utils/labels';
import { toggleCategory } from './QuickFilters';

export function GearSheet({ onClose }) {
  const styles = useStyles();
  const { filters, setFilters } = useSearch();
  const [words, setWords] = useState(filters.words);
  const [chosen, setChosen] = useState(filters.categories);

  function finish(changes) {
    setFilters(changes);
    onClose();
  }
  const apply = () => finish({ words: words.trim(), categories: chosen });

  const footer = (
    <Stack row>
      <Button
        grow
        variant="secondary"
        label="Any gear"
        onPress={() => finish({ words: '', categories: [] })}
      />
      <Button grow label="Show gear" onPress={apply} />
    </Stack>
  );
  return (
    <Sheet visible title="What do you need?" footer={footer} onClose={onClose}>
      <Input
        label="Gear, brand or model"
        placeholder="Gear, brand or model"
        icon="search"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={Limits.searchTextLength}
        value={words}
        onChangeText={setWords}
        onSubmitEditing={apply}
      />
      <Text variant="caption" color="quiet">
        Choose several, and the stores that have them all come first.
      </Text>
      <Stack
        row
        wrap
        gap={2}
        align="stretch"
        role="group"
        aria-label="Kinds of gear"
      >
        {toOptions(categories).map(({ value, label }) => {
          const selected = chosen.includes(value);
          return (
            <Tappable
              key={value}
              role="checkbox"
              label={label}
              aria-checked={selected}
              onPress={() => setChosen(toggleCategory(chosen, value))}
              style={[styles.tile, selected && styles.selected]}
            >
              <CategoryIcon
                category={value}
                size={26}
                color={selected ? 'onFill' : 'accent'}
              />
              <Text
                variant="caption"
                align="center"
                color={selected ? 'onFill' : 'text'}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </Stack>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    width: '22.7%',
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    paddingVertical: space(2),
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.panel,
  },
  selected: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
