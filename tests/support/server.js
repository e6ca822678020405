import {readSettings} from '../../server/settings.js';
import {startServer} from '../../server/start.js';
import {createClock} from './clock.js';
import {createStorage} from './database.js';
import {eventually} from './eventually.js';
import {openGateway} from './gateway.js';
import {openMailbox} from './mailbox.js';

/** 07:00 in Berlin, on a Monday. */
export const MONDAY_MORNING = '2027-02-01T06:00:00Z';

export const codeIn = text => /code is (\d{6})/.exec(text)[1];

/** The last code sent to a contact. An alert may have been sent after it. */
export const lastCodeTo = (contact, lines) =>
  codeIn(
    lines.findLast(
      line => line.startsWith(`To ${contact}:`) && line.includes('code is'),
    ),
  );

/** The real server in this process, on its own storage and clock. */
export async function startTestServer(options = {}) {
  const {env, withMail, withTexts, isRunning} = options;
  const clock = createClock(MONDAY_MORNING, {isRunning});
  const storage = await createStorage();
  const mailbox = withMail ? await openMailbox() : undefined;
  const gateway = withTexts ? await openGateway() : undefined;
  const printed = [];
  const start = (port = 0) =>
    startServer(
      readSettings({
        ...storage.env,
        PORT: String(port),
        LOG_LEVEL: 'error',
        STAFF_EMAILS: 'Staff@example.com, chief@example.com',
        ...(mailbox && {SMTP_URL: mailbox.url}),
        ...(gateway && {SMS_WEBHOOK_URL: gateway.url}),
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
    gateway,
    printed,
    storage,
    get db() {
      return running.services.db;
    },
    /** Another server on the same storage. */
    startAnother: start,
    codeFor: contact =>
      lastCodeTo(contact, [
        ...printed,
        ...[...(mailbox?.mails ?? []), ...(gateway?.texts ?? [])].map(
          ({to, text}) => `To ${to}: ${text}`,
        ),
      ]),
    /** The code that `ask` makes the server print, which may take it a moment. */
    async nextCodeFor(contact, ask) {
      const before = printed.length;
      await ask();
      return eventually(() => lastCodeTo(contact, printed.slice(before)));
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
      await mailbox?.close();
      await gateway?.close();
      await storage.drop();
    },
  };
}
