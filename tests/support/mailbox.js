import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/**
 * A real SMTP server on loopback. While `isDown`, it turns every message away.
 * `replyTo` (mail) can give, or wait before giving, a status to refuse one with.
 */
export async function openMailbox(options) {
  const mailbox = {mails: [], isDown: false, turnedAway: 0, replyTo() {}};
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const whole = await simpleParser(stream).catch(() => null);
      if (!whole) return done(new Error('The message was cut short'));
      const {to, subject, text} = whole;
      const mail = {to: to.text, subject, text};
      const responseCode = mailbox.isDown ? 451 : await mailbox.replyTo(mail);
      if (responseCode) {
        mailbox.turnedAway += 1;
        const refusal = new Error(`<${mail.to}> was turned away`);
        return done(Object.assign(refusal, {responseCode}));
      }
      mailbox.mails.push(mail);
      return done();
    },
    ...options,
  });
  // A client that breaks off is no fault of this server's.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    alertsTo: contact =>
      mailbox.mails.filter(
        ({to, subject}) => to === contact && !/code/.test(subject),
      ),
    close: () => new Promise(resolve => smtp.close(resolve)),
  });
}
