import {Refusal} from '../../domain/refusal.js';
import {say} from '../../domain/wording/say.js';
import {queueMessages} from '../delivery/outbox.js';

/** An app of format 1 shows any refused sync as "offline", so its user gets a message. */
export async function askToUpdate({db, now, spend}, user) {
  try {
    await spend('updateMessages', user.id);
  } catch (error) {
    if (error instanceof Refusal) return;
    throw error;
  }
  const text = {title: say('update.title'), body: say('update.body')};
  await queueMessages(
    db,
    [{recipient: user.id, ...text, isRequired: true}],
    now(),
  );
}
