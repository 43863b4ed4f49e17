import { OrderAction as Action } from '../rules/enums';
import * as dto from './dto/actions.dto';
import { DatesDto } from './dto/checkout.dto';

/** `POST /orders/:id/<path>` for each action: `[action, path, summary, body]`. */
export const ACTION_ROUTES = [
  [Action.ACCEPT, 'accept', 'Accept a request'],
  [Action.REJECT, 'reject', 'Reject a request', dto.RejectDto],
  [Action.CANCEL, 'cancel', 'Cancel with a full refund'],
  [
    Action.ASK_RELEASE,
    'release',
    'Be released because the gear is overdue elsewhere',
  ],
  [Action.REPLACE_CARD, 'card', 'Give another card', dto.ReplaceCardDto],
  [Action.PROPOSE_CHANGE, 'changes', 'Propose or offer other dates', DatesDto],
  [
    Action.APPROVE_CHANGE,
    'changes/approve',
    'Approve the proposed dates',
    dto.ApproveChangeDto,
  ],
  [Action.DECLINE_CHANGE, 'changes/decline', 'Decline the proposed dates'],
  [Action.WITHDRAW_CHANGE, 'changes/withdraw', 'Withdraw your proposal'],
  [Action.END_EARLY, 'end-early', 'Give back the last days', dto.EndEarlyDto],
  [Action.HANDOVER, 'handover', 'Mark the gear handed over', dto.HandoverDto],
  [Action.ADD_PHOTOS, 'photos', 'Add condition photos', dto.ConditionPhotosDto],
  [Action.RETURN, 'return', 'Mark the gear returned', dto.ReturnDto],
  [
    Action.REPORT_RETURN,
    'return-report',
    'Report that you returned the gear',
    dto.EvidenceDto,
  ],
  [
    Action.DISPUTE_RETURN,
    'return-report/dispute',
    'Dispute a reported return',
    dto.DisputeReturnDto,
  ],
  [Action.WAIVE_OVERDUE, 'overdue/waive', 'Waive the overdue days'],
  [Action.KEEP, 'keep', 'Buy a rented item', dto.KeepDto],
  [Action.PASS, 'pass', 'Decide against buying an item', dto.PassDto],
  [Action.DAMAGE, 'damage', 'Claim for damage', dto.ClaimDto],
  [Action.REPORT_LOST, 'lost', 'Claim for lost gear', dto.ClaimDto],
  [Action.WITHDRAW_CLAIM, 'damage/withdraw', 'Withdraw the claim'],
  [
    Action.ANSWER_CLAIM,
    'damage/answer',
    'Answer the claim',
    dto.ClaimAnswerDto,
  ],
  [Action.REPORT_PROBLEM, 'problem', 'Report a problem', dto.ProblemDto],
  [Action.WITHDRAW_PROBLEM, 'problem/withdraw', 'Withdraw your problem report'],
  [Action.REFUND, 'refund', 'Refund a part', dto.RefundDto],
];
