import {
  EMPTY_HOUSEHOLD,
  changesBetween,
  withChanges,
} from '../../domain/household.js';
import {review} from '../../domain/review.js';
import {messagesForNewNotices} from '../delivery/messages.js';
import {postponement} from './postponing.js';

export const householdOf = ({records}) =>
  withChanges(EMPTY_HOUSEHOLD, JSON.parse(records) ?? []);

/** What must be stored to turn `before` into `changed`, with its timed work done. */
export function outcomeOf(senior, before, changed, {now, since = now}, batch) {
  const {reviewAt, phoneHeardAt} = senior;
  const moment = {
    now,
    since: Math.min(since, reviewAt, senior.postponed?.since ?? now),
  };
  const {postponed = null, outage} = postponement(senior, moment, batch);
  const dueAt = Math.min(reviewAt, senior.postponed?.outage?.from ?? now);
  const {household, nextReviewAt} = postponed
    ? {household: changed, nextReviewAt: postponed.until}
    : review(changed, {...moment, dueAt, phoneHeardAt, outage});
  const outcome = {
    nextReviewAt,
    postponed,
    changes: changesBetween(before, household),
    messages: messagesForNewNotices(before, household),
  };
  return {household, outcome};
}

export function outcomeOfReview({senior, now, changes = []}) {
  const before = householdOf(senior);
  return outcomeOf(senior, before, withChanges(before, changes), {now}).outcome;
}
