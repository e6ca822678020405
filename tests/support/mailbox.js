import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** A real SMTP server on loopback. While `isDown`, it turns every message away. */
export async function openMailbox() {
  const mailbox = {mails: [], isDown: false, turnedAway: 0};
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const {to, subject, text} = await simpleParser(stream);
      if (mailbox.isDown) {
        mailbox.turnedAway += 1;
        return done(Object.assign(new Error('Try later'), {responseCode: 451}));
      }
      mailbox.mails.push({to: to.text, subject, text});
      return done();
    },
  });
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
