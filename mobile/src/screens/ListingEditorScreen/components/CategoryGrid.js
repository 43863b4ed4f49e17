import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame, useField } from '../../../components/form';
import { Icon, Tappable, Text } from '../../../components/ui';
import { Category, Tag } from '../../../generated/enums';
import { useLargeText } from '../../../theme';
import { categories, toOptions } from '../../../utils/labels';
import { useStyles } from '../ListingEditorScreen.styles';

const USUAL_TAGS = {
  [Category.COT]: [Tag.SLEEP],
  [Category.STROLLER]: [Tag.MOBILITY],
  [Category.CAR_SEAT]: [Tag.TRAVEL, Tag.SAFETY],
  [Category.HIGH_CHAIR]: [Tag.FEEDING],
  [Category.CARRIER]: [Tag.MOBILITY],
  [Category.BOUNCER]: [Tag.PLAY],
  [Category.BATH]: [Tag.BATHING],
  [Category.MONITOR]: [Tag.SLEEP, Tag.SAFETY],
  [Category.GATE]: [Tag.SAFETY],
  [Category.FEEDING]: [Tag.FEEDING],
  [Category.TOY]: [Tag.PLAY],
  [Category.RIDE_ON]: [Tag.PLAY, Tag.MOBILITY],
  [Category.WALKER]: [Tag.MOBILITY],
};

const usualTags = (category) => USUAL_TAGS[category] ?? [];

export function CategoryGrid() {
  const styles = useStyles();
  const isLarge = useLargeText();
  const { getValues, setValue } = useFormContext();
  const { value, onChange, error, anchorRef } = useField({
    name: 'category',
    rules: { required: 'Choose a category.' },
  });

  function choose(category) {
    // Tags follow the category until the provider has picked their own.
    if (getValues('tags').join() === usualTags(value).join())
      setValue('tags', usualTags(category));
    onChange(category);
  }

  return (
    <FieldFrame label="Category" error={error} anchorRef={anchorRef}>
      <View role="radiogroup" aria-label="Category" style={styles.grid}>
        {toOptions(categories).map((option) => {
          const chosen = option.value === value;
          return (
            <View
              key={option.value}
              style={[styles.cell, isLarge && styles.wideCell]}
            >
              <Tappable
                role="radio"
                label={option.label}
                aria-checked={chosen}
                onPress={() => choose(option.value)}
                style={[styles.category, chosen && styles.chosenCategory]}
              >
                <Icon
                  name={option.icon}
                  size={26}
                  color={chosen ? 'onFill' : 'accent'}
                />
                <Text
                  align="center"
                  color={chosen ? 'onFill' : 'text'}
                  style={styles.categoryLabel}
                >
                  {option.label}
                </Text>
              </Tappable>
            </View>
          );
        })}
      </View>
    </FieldFrame>
  );
}
