import { CandidateStage } from '../enums';
import { Limits } from '../limits';
import { formatMoney } from '../money';

const outOfTop = (score) =>
  score === null ? 'not scored' : `${score}/${Limits.topScore}`;

function priceLine({
  stage,
  currency,
  rentPaidCents,
  keepCents,
  newPriceCents,
}) {
  const amounts = [
    ['Rent paid', rentPaidCents],
    [stage === CandidateStage.KEPT ? 'Kept for' : 'To keep', keepCents],
    ['New', newPriceCents],
  ];
  return amounts
    .filter(([, cents]) => cents)
    .map(([label, cents]) => `${label} ${formatMoney(cents, currency)}`)
    .join(' · ');
}

/** A comparison as a message for a partner. Notes and photos stay out of it. */
export function comparisonText({ question, leaderId, candidates, rows }) {
  const leader = candidates.find(({ id }) => id === leaderId);
  const paragraphs = candidates.map((candidate, column) => [
    `${candidate.title}: ${outOfTop(candidate.average)}`,
    ...rows.map(({ label, cells }) => {
      const { score, failed } = cells[column];
      return `- ${label}: ${outOfTop(score)}${failed ? ' (fails a must-have)' : ''}`;
    }),
    priceLine(candidate),
  ]);
  return [[question, leader && `Ahead so far: ${leader.title}`], ...paragraphs]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
