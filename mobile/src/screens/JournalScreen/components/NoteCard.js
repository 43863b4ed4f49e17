import { useRemoveNote } from '../../../api/trials';
import {
  confirm,
  IconButton,
  Panel,
  PhotoStrip,
  Stack,
  Text,
} from '../../../components/ui';
import { heldUri } from '../../../services/heldPhotos';
import { dropEntry } from '../../../state/journalQueue';
import { formatInstant } from '../../../utils/instants';
import { useStyles } from '../JournalScreen.styles';
import { Refused } from './SyncStatus';

export function NoteCard({ trialId, note }) {
  const styles = useStyles();
  const removeNote = useRemoveNote(trialId, note.candidateId);
  const when = formatInstant(note.writtenAt);

  async function remove() {
    const isSure = await confirm({
      title: 'Delete this note?',
      message: 'It cannot be brought back.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!isSure) return;
    if (note.isUnsent) dropEntry(note.id);
    else await removeNote.mutateAsync(note.id);
  }

  return (
    <Panel>
      <Stack row style={styles.noteHead}>
        <Text
          variant="caption"
          color={note.isUnsent ? 'waiting' : 'quiet'}
          style={styles.fill}
        >
          {note.isUnsent ? `${when} · waiting to sync` : when}
        </Text>
        <IconButton
          icon="trash-outline"
          color="quiet"
          label={`Delete the note of ${when}`}
          onPress={remove}
        />
      </Stack>
      {Boolean(note.note) && <Text>{note.note}</Text>}
      <PhotoStrip
        isPrivate
        urls={note.isUnsent ? note.photos.map(heldUri) : note.photos}
      />
      {Boolean(note.refusal) && <Refused entry={note} />}
    </Panel>
  );
}
