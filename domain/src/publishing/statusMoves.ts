import { RefusalError } from '../api/errors';
import type { ExperienceStatus } from '../api/experiences';
import type { ReportReason } from '../api/reports';

/**
 * The owner's choice and the moderators' are kept apart. An owner therefore cannot undo a hide,
 * and a restore cannot make public what the owner withdrew or never published.
 */
export type Visibility = {
  ownerStatus: Exclude<ExperienceStatus, 'hidden'>;
  /** Null unless a moderator has hidden the experience. */
  hiddenReason: ReportReason | null;
};

export type StatusMove =
  | { kind: 'publish' }
  | { kind: 'unpublish' }
  | { kind: 'hide'; reason: ReportReason }
  | { kind: 'appeal' }
  | { kind: 'restore' };

export function getExperienceStatus({ ownerStatus, hiddenReason }: Visibility): ExperienceStatus {
  return hiddenReason === null ? ownerStatus : 'hidden';
}

/** The visibility after `move`. Repeating a move changes nothing. Throws a `RefusalError`. */
export function applyStatusMove(
  { ownerStatus, hiddenReason }: Visibility,
  move: StatusMove,
): Visibility {
  switch (move.kind) {
    case 'publish':
      if (hiddenReason !== null) {
        throw new RefusalError('experience_hidden', 'A hidden experience cannot be published');
      }
      return { ownerStatus: 'published', hiddenReason };
    case 'unpublish':
      if (ownerStatus === 'draft') {
        throw new RefusalError('invalid_status_change', 'A draft cannot be unpublished');
      }
      return { ownerStatus: 'unpublished', hiddenReason };
    case 'hide':
      return { ownerStatus, hiddenReason: move.reason };
    case 'appeal':
      if (hiddenReason === null) {
        throw new RefusalError('invalid_status_change', 'Only a hidden experience can be appealed');
      }
      return { ownerStatus, hiddenReason };
    case 'restore':
      return { ownerStatus, hiddenReason: null };
  }
}
