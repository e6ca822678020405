import {isDanger, messageRecipients} from '../../domain/notices.js';
import {momentText} from '../../domain/wording/clock.js';
import {noticeText} from '../../domain/wording/notices.js';
import {say} from '../../domain/wording/say.js';

const dosesOf = ({doses = []}) => doses.map(({doseId}) => doseId);

/** What a notice is about. Later news of the same things can take its place. */
function topicsOf(notice) {
  const {id, kind, doses, medicineId, trouble, from, name} = notice;
  if (doses) return dosesOf(notice);
  if (kind === 'refill') return [`refill ${medicineId}`];
  if (kind === 'boxTrouble') return [`box ${trouble}`];
  return [['paused', 'resumed'].includes(kind) ? `pause ${from} ${name}` : id];
}

/** A dose that is missed again, after an undo, is a repeat like any other. */
function paceOf(notice, earlier) {
  if (isDanger(notice)) return 'danger';
  if (notice.kind !== 'missed') return 'routine';
  const told = new Set(
    Object.values(earlier)
      .filter(({kind}) => kind === 'missed')
      .flatMap(dosesOf),
  );
  return dosesOf(notice).every(id => told.has(id)) ? 'routine' : 'missed';
}

function messageOf(notice, {profile, notices}) {
  const {title, body} = noticeText(notice, profile);
  const due =
    notice.doses && momentText(notice.doses[0].dueAt, profile.timezone);
  return {
    title,
    body,
    summary: due ? say('combined.round', {title, due}) : title,
    seniorId: profile.id,
    pace: paceOf(notice, notices),
    topics: topicsOf(notice),
  };
}

/** The e-mails and texts that a change to a household calls for. */
export const messagesForNewNotices = (before, after) =>
  Object.values(after.notices)
    .filter(({id}) => !before.notices[id])
    .flatMap(notice => {
      const recipients = messageRecipients(after, notice);
      if (recipients.length === 0) return [];
      const message = messageOf(notice, {...before, profile: after.profile});
      return recipients.map(recipient => ({recipient, ...message}));
    });
