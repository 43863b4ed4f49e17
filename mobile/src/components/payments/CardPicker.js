import { chooseCard, useCards, useChosenCard } from '../../api/cards';
import { useIsSandbox } from '../../api/config';
import { useTheme } from '../../theme';
import { ChoicePicker, FieldFrame } from '../form';
import { QueryBoundary } from '../layout';
import { Skeleton } from '../ui';

export function CardPicker({ label = 'Card' }) {
  const cards = useCards();
  const chosen = useChosenCard();
  const isSandbox = useIsSandbox();
  const { fieldHeight, radius } = useTheme();
  return (
    <FieldFrame
      label={label}
      hint={isSandbox && 'These are test cards. No real money moves.'}
    >
      <QueryBoundary
        query={cards}
        skeleton={<Skeleton height={fieldHeight} radius={radius.field} />}
      >
        {(list) => (
          <ChoicePicker
            label={label}
            options={list.map((card) => ({
              value: card.token,
              label: card.label,
              icon: 'card-outline',
            }))}
            value={chosen?.token}
            onChange={chooseCard}
          />
        )}
      </QueryBoundary>
    </FieldFrame>
  );
}
