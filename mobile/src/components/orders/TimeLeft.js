import { Limits } from '../../generated/limits';
import { useNow } from '../../state/serverClock';
import { timeLeft } from '../../utils/instants';
import { StatusChip } from '../ui';

const URGENT_MS = Limits.minAnswerHours * 60 * 60 * 1000;

export function TimeLeft({ until }) {
  const now = useNow();
  const tone = new Date(until) - now <= URGENT_MS ? 'bad' : 'waiting';
  return (
    <StatusChip
      tone={tone}
      icon="time"
      label={`${timeLeft(until, now)} left`}
    />
  );
}
