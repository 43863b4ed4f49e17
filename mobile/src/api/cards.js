import { useQuery } from '@tanstack/react-query';
import { createAccountStore } from '../state/accountStore';
import { api } from './client';

const useCardChoice = createAccountStore('card', () => ({ token: null }));

export const chooseCard = (token) => useCardChoice.setState({ token });

export function useCards() {
  return useQuery({
    queryKey: ['cards'],
    queryFn: () => api.get('/payments/cards'),
    select: (list) => list.results,
    staleTime: 60_000,
  });
}

/** The card picked last, or else the gateway's first. */
export function useChosenCard() {
  const token = useCardChoice((state) => state.token);
  const { data: cards } = useCards();
  return cards?.find((card) => card.token === token) ?? cards?.[0];
}
