import {
  dropEntry,
  useJournalQueue,
  writeEntry,
} from '../../state/journalQueue';

/** A candidate's journal as the server has it, with this device's unsent entries on top. */
export function useJournal(trialId, candidate) {
  const unsent = useJournalQueue(({ entries }) => entries).filter(
    (entry) => entry.candidateId === candidate.id,
  );
  const unsentScores = unsent.filter((entry) => entry.criterionId);
  const scores = {
    ...candidate.scores,
    ...Object.fromEntries(
      unsentScores.map((entry) => [entry.criterionId, entry]),
    ),
  };

  // An entry is in both places when its answer was lost on the way.
  const unsentNotes = unsent
    .filter(
      (entry) =>
        !entry.criterionId &&
        !candidate.notes.some(({ id }) => id === entry.id),
    )
    .map((entry) => ({ ...entry, isUnsent: true }));

  function setScore(criterionId, score) {
    unsentScores
      .filter((entry) => entry.criterionId === criterionId)
      .forEach(({ id }) => dropEntry(id));
    writeEntry({
      trialId,
      candidateId: candidate.id,
      criterionId,
      score,
      after: scores[criterionId]?.writtenAt,
    });
  }

  return {
    scores,
    notes: [...unsentNotes.reverse(), ...candidate.notes],
    unsent,
    setScore,
  };
}
