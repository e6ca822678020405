import axios from 'axios';
import nodemailer from 'nodemailer';

const DEADLINE = 15_000;

function byMail({smtpUrl: url, mailFrom: from}) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: DEADLINE,
    greetingTimeout: DEADLINE,
    socketTimeout: DEADLINE,
  });
  return (to, {title, body}) =>
    transport.sendMail({from, to, subject: title, text: body});
}

const byText =
  ({smsWebhookUrl}) =>
  (to, {title, body}) =>
    axios.post(
      smsWebhookUrl,
      {to, text: `${title}\n${body}`},
      {timeout: DEADLINE},
    );

const inTerminal =
  print =>
  async (to, {body}) =>
    print(`To ${to}: ${body}`);

/** Sends through the operator's own SMTP server and SMS gateway. */
export function createSender(settings, print) {
  const channels = settings.codesInTerminal
    ? {email: inTerminal(print), phone: inTerminal(print)}
    : {
        email: settings.smtpUrl && byMail(settings),
        phone: settings.smsWebhookUrl && byText(settings),
      };
  return {
    canSend: channel => Boolean(channels[channel]),
    send: async ({channel, address}, message) =>
      channels[channel](address, message),
  };
}
