import { View } from 'react-native';
import { ScreenScroll } from '../../../components/layout';
import {
  Button,
  Notice,
  Photo,
  StatusChip,
  Text,
} from '../../../components/ui';
import { CandidateAction, CandidateStage } from '../../../generated/enums';
import { formatMoney } from '../../../utils/money';
import { useStyles } from '../CompareScreen.styles';
import { Line, ScoreCell, ValueCell } from './cells';

const PRICES = [
  { label: 'Rent paid', field: 'rentPaidCents', missing: () => 'Nothing yet' },
  {
    label: 'Price to keep',
    field: 'keepCents',
    color: 'accent',
    missing: ({ salePriceCents }) =>
      salePriceCents ? 'Not available' : 'Not for sale',
  },
  { label: 'Price new', field: 'newPriceCents', missing: () => 'Not stated' },
];

const canDecide = ({ actions }) =>
  actions.includes(CandidateAction.KEEP) ||
  actions.includes(CandidateAction.TURN_DOWN);

/** Stays in view while the rows scroll. */
function Heads({ candidates, leaderId }) {
  const styles = useStyles();
  return (
    <View style={[styles.columns, styles.heads]}>
      {candidates.map(({ id, title, photoUrl }) => (
        <View key={id} style={styles.head}>
          <Photo
            url={photoUrl}
            thumb
            style={[styles.photo, id === leaderId && styles.leading]}
          />
          <Text
            variant="label"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {id === leaderId && (
            <View style={styles.lead}>
              <StatusChip label="Ahead" tone="good" />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

export function ComparisonTable({
  comparison: { candidates, rows, leaderId },
  notice,
  onOpen,
}) {
  const styles = useStyles();
  const leader = candidates.find(({ id }) => id === leaderId);
  return (
    <>
      <Heads candidates={candidates} leaderId={leaderId} />
      <ScreenScroll aboveBar>
        {notice}
        <Line label="Average score">
          {candidates.map(({ id, title, average, scored }) => (
            <ValueCell
              key={id}
              large
              title={title}
              value={average?.toFixed(1) ?? null}
              note={`${scored} of ${rows.length} scored`}
              missing="Not scored"
            />
          ))}
        </Line>
        {rows.map(({ id, label, mustHave, cells }) => (
          <Line key={id} label={label} mustHave={mustHave}>
            {candidates.map((candidate, column) => (
              <ScoreCell
                key={candidate.id}
                title={candidate.title}
                cell={cells[column]}
              />
            ))}
          </Line>
        ))}
        {PRICES.map(({ label, field, color, missing }) => (
          <Line key={field} label={label}>
            {candidates.map((candidate) => (
              <ValueCell
                key={candidate.id}
                title={candidate.title}
                value={
                  candidate[field]
                    ? formatMoney(candidate[field], candidate.currency)
                    : null
                }
                note={
                  field === 'keepCents' &&
                  candidate.stage === CandidateStage.KEPT &&
                  'Kept'
                }
                color={color}
                missing={missing(candidate)}
              />
            ))}
          </Line>
        ))}
        <View style={styles.columns}>
          {candidates.map((candidate) => (
            <View key={candidate.id} style={styles.fill}>
              {canDecide(candidate) && (
                <Button
                  variant="secondary"
                  compact
                  label="Decide"
                  aria-label={`Decide: ${candidate.title}`}
                  onPress={() => onOpen('Decide', candidate)}
                />
              )}
            </View>
          ))}
        </View>
        {leader && (
          <Notice tone="neutral" title={`${leader.title} is ahead`}>
            Must-haves come first. After that, only checks that you scored for
            each of them count.
          </Notice>
        )}
      </ScreenScroll>
    </>
  );
}
