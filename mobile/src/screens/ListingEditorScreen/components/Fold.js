import { useEffect, useRef, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Icon, Stack, Tappable, Text } from '../../../components/ui';
import { useStyles } from '../ListingEditorScreen.styles';

/** Rarely needed fields. They stay mounted, so they are checked, and a fault in `names` unfolds them. */
export function Fold({ icon, title, summary, names, children }) {
  const styles = useStyles();
  const { setFocus } = useFormContext();
  const { errors } = useFormState();
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && names.some((name) => errors[name])) setOpen(true);

  // The form moved to the fault while it was still folded away.
  const [firstFault] = Object.keys(errors);
  const fault = names.includes(firstFault) && firstFault;
  const wasOpen = useRef(false);
  useEffect(() => {
    if (fault && !wasOpen.current) setFocus(fault);
    wasOpen.current = isOpen;
  }, [fault, isOpen, setFocus]);

  return (
    <View>
      <Tappable
        label={`${title}, ${summary}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.foldHeader}
      >
        <Icon name={icon} color="accent" />
        <Stack grow gap={0}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {summary}
          </Text>
        </Stack>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="quiet"
        />
      </Tappable>
      <Stack gap={5} style={isOpen ? styles.foldBody : styles.folded}>
        {children}
      </Stack>
    </View>
  );
}
