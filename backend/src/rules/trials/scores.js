import { CandidateStage } from '../enums';
import { Limits } from '../limits';
import { sum } from '../prices';

const scoreOf = (scores, criterion) => scores[criterion.id]?.score ?? null;

/** How a candidate does on today's checklist. What is unscored counts for nothing. */
export function standingOf(criteria, scores) {
  const scored = criteria.filter((criterion) => scoreOf(scores, criterion));
  const total = sum(scored, (criterion) => scoreOf(scores, criterion));
  return {
    scored: scored.length,
    average: scored.length
      ? Math.round((total * 10) / scored.length) / 10
      : null,
    failedMustHaves: scored
      .filter(
        (criterion) =>
          criterion.mustHave &&
          scoreOf(scores, criterion) < Limits.passingScore,
      )
      .map(({ label }) => label),
  };
}

/**
 * The candidate that is ahead, or null. One that fails a must-have never is, and
 * the others meet only on the criteria on which all of them were scored.
 */
function leaderOf(criteria, candidates) {
  const scored = candidates.filter((candidate) => candidate.scored > 0);
  if (scored.length < 2) return null;
  const running = scored.filter(
    (candidate) => candidate.failedMustHaves.length === 0,
  );
  if (running.length < 2) return running[0] ?? null;

  const shared = criteria.filter((criterion) =>
    running.every(({ scores }) => scoreOf(scores, criterion)),
  );
  const points = ({ scores }) =>
    sum(shared, (criterion) => scoreOf(scores, criterion));
  const [first, second] = running.toSorted((a, b) => points(b) - points(a));
  return points(first) > points(second) ? first : null;
}

function rowOf(criterion, candidates) {
  const scores = candidates.map((candidate) =>
    scoreOf(candidate.scores, criterion),
  );
  const given = scores.filter(Boolean);
  const best = Math.max(...given);
  const differs = given.some((score) => score < best);
  return {
    ...criterion,
    cells: scores.map((score) => ({
      score,
      best: differs && score === best,
      failed:
        criterion.mustHave && score !== null && score < Limits.passingScore,
    })),
  };
}

/** The candidates side by side: a row for each criterion, a cell for each candidate. */
export function compare({ question, criteria, candidates: all }) {
  const candidates = all.filter(
    ({ stage }) => stage !== CandidateStage.FELL_THROUGH,
  );
  return {
    question,
    leaderId: leaderOf(criteria, candidates)?.id ?? null,
    candidates: candidates.map(
      ({ scores: _scores, ...candidate }) => candidate,
    ),
    rows: criteria.map((criterion) => rowOf(criterion, candidates)),
  };
}
