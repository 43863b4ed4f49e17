import { View } from 'react-native';
import {
  Form,
  TextField,
  useAppForm,
  useField,
} from '../../../components/form';
import {
  Button,
  IconButton,
  Photo,
  Sheet,
  Stack,
  toast,
} from '../../../components/ui';
import { Limits } from '../../../generated/limits';
import { heldUri } from '../../../services/heldPhotos';
import { pickPhotos } from '../../../services/photos';
import { writeEntry } from '../../../state/journalQueue';
import { useStyles } from '../JournalScreen.styles';

const needsSomething = (note, { photos }) =>
  note.trim() || photos.length > 0 ? undefined : 'Write a note or add a photo.';

/** Unlike the photo field of other forms, this one uploads nothing: the queue does. */
function HeldPhotosField({ name }) {
  const styles = useStyles();
  const { value: photos, onChange } = useField({ name });

  async function add() {
    const picked = await pickPhotos({
      max: Limits.journalPhotos - photos.length,
    });
    onChange([...photos, ...picked]);
  }

  function remove(photo) {
    onChange(photos.filter(({ id }) => id !== photo.id));
  }

  return (
    <Stack>
      {photos.length > 0 && (
        <Stack row wrap>
          {photos.map((photo, index) => (
            <View key={photo.id}>
              <Photo
                url={heldUri(photo)}
                label={`Photo ${index + 1}`}
                style={styles.thumb}
              />
              <IconButton
                variant="overlay"
                icon="close"
                label={`Remove photo ${index + 1}`}
                style={styles.remove}
                onPress={() => remove(photo)}
              />
            </View>
          ))}
        </Stack>
      )}
      {photos.length < Limits.journalPhotos && (
        <Button
          variant="secondary"
          icon="camera-outline"
          label="Add a photo"
          onPress={add}
        />
      )}
    </Stack>
  );
}

export function NoteSheet({ trialId, candidateId, onClose }) {
  const form = useAppForm({
    rules: 'JournalEntryDto',
    defaultValues: { note: '', photos: [] },
    draftKey: `journal:${candidateId}`,
  });
  const save = form.submit(({ note, photos }) => {
    writeEntry({ trialId, candidateId, note: note.trim(), photos });
    onClose();
    toast.success('Your note is saved.');
  });

  return (
    <Sheet
      visible
      title="New note"
      onClose={onClose}
      footer={<Button label="Save note" onPress={save} />}
    >
      <Form form={form}>
        <TextField
          name="note"
          label="What did you notice?"
          multiline
          rules={{ validate: needsSomething }}
        />
        <HeldPhotosField name="photos" />
      </Form>
    </Sheet>
  );
}
