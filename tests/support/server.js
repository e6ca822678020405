import {readSettings} from '../../server/settings.js';
import {startServer} from '../../server/start.js';
import {createClock} from './clock.js';
import {createStorage} from './database.js';
import {eventually} from './eventually.js';
import {openMailbox} from './mailbox.js';

/** 07:00 in Berlin, on a Monday. */
export const MONDAY_MORNING = '2027-02-01T06:00:00Z';

export const codeIn = text => /code is (\d{6})/.exec(text)[1];

/** The real server in this process, on its own storage and clock. */
export async function startTestServer({env, withMail, isRunning} = {}) {
  const clock = createClock(MONDAY_MORNING, {isRunning});
  const storage = await createStorage();
  const mailbox = withMail && (await openMailbox());
  const printed = [];
  const start = (port = 0) =>
    startServer(
      readSettings({
        ...storage.env,
        PORT: String(port),
        LOG_LEVEL: 'error',
        STAFF_EMAILS: 'Staff@example.com, chief@example.com',
        ...(mailbox && {SMTP_URL: mailbox.url}),
        ...env,
      }),
      {now: clock.now, print: line => printed.push(line)},
    );
  let running = await start();
  const {url} = running;
  return {
    url,
    clock,
    mailbox,
    printed,
    storage,
    get db() {
      return running.services.db;
    },
    /** Another server on the same storage. */
    startAnother: start,
    codeFor: contact =>
      codeIn(
        mailbox
          ? mailbox.mails.findLast(({to}) => to === contact).text
          : printed.findLast(line => line.startsWith(`To ${contact}:`)),
      ),
    /** The code that `ask` makes the server print, which may take it a moment. */
    async nextCodeFor(contact, ask) {
      const before = printed.length;
      await ask();
      return eventually(() =>
        codeIn(
          printed.slice(before).find(line => line.startsWith(`To ${contact}:`)),
        ),
      );
    },
    async restart(whileDown) {
      await running.stop();
      try {
        await whileDown?.();
      } finally {
        running = await start(new URL(url).port);
      }
    },
    async stop() {
      await running.stop();
      if (mailbox) await mailbox.close();
      await storage.drop();
    },
  };
}
