import { useTrialCounts } from '../../api/trials';
import { JournalSync } from '../../components/trials/JournalSync';

const CANDIDATE = 'trials/:trialId/candidates/:candidateId';

export const screens = [
  {
    name: 'StartTrial',
    path: 'start-trial',
    load: () => import('../../screens/StartTrialScreen'),
    modal: true,
  },
  {
    name: 'Trial',
    path: 'trials/:trialId',
    load: () => import('../../screens/TrialScreen'),
  },
  {
    name: 'TrialChecklist',
    path: 'trials/:trialId/checklist',
    load: () => import('../../screens/TrialChecklistScreen'),
    modal: true,
  },
  {
    name: 'Compare',
    path: 'trials/:trialId/compare',
    load: () => import('../../screens/CompareScreen'),
  },
  {
    name: 'Journal',
    path: `${CANDIDATE}/journal`,
    load: () => import('../../screens/JournalScreen'),
  },
  {
    name: 'RentOrBuy',
    path: `${CANDIDATE}/rent-or-buy`,
    load: () => import('../../screens/RentOrBuyScreen'),
  },
  {
    name: 'Decide',
    path: `${CANDIDATE}/decide`,
    load: () => import('../../screens/DecideScreen'),
  },
  {
    name: 'Keep',
    path: 'orders/:orderId/keep/:itemId',
    load: () => import('../../screens/KeepScreen'),
    modal: true,
  },
];

export const tabs = [
  {
    name: 'Trials',
    path: 'trials',
    label: 'Trials',
    icon: 'flask',
    load: () => import('../../screens/TrialsScreen'),
    useBadge: () => useTrialCounts().data?.decisionsDue,
  },
];

export const background = [];

export const afterStart = [JournalSync];
