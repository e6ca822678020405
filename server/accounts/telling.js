import {say} from '../../domain/wording/say.js';
import {queueMessages} from '../delivery/outbox.js';

/** News of who is in a circle. It is no alert, so it goes to those who turned alerts off too. */
export async function tellOfCircle(trx, userIds, news, {household, user, now}) {
  if (userIds.length === 0) return;
  const names = {senior: household.profile.name, name: user.displayName};
  const message = {
    title: say(`circleNews.${news}.title`, names),
    body: say(`circleNews.${news}.body`, names),
    isRequired: true,
  };
  await queueMessages(
    trx,
    userIds.map(recipient => ({recipient, ...message})),
    now,
  );
}
