import {Semaphore} from 'async-mutex';
import axios from 'axios';
import nodemailer from 'nodemailer';
import {SECOND} from '../../domain/time.js';

const DEADLINE = 15 * SECOND;

// Mail servers turn away a client that opens more than a few connections.
const MAIL_CONNECTIONS = 4;
// How many sends may be under way at once: alerts, their retries, and codes.
const MAIL_PLACES = {first: 3, retry: 1, codes: 2};
const OTHER_PLACES = {first: 100, retry: 20, codes: 20};

/** A send that failed. It holds no word of the reply, which can name the recipient. */
class SendFailure extends Error {
  constructor(reasons, isForGood = false) {
    super(reasons.filter(Boolean).join(' '));
    this.isForGood = isForGood;
  }
}

function byMail({smtpUrl: url, mailFrom: from}) {
  const transport = nodemailer.createTransport({
    url,
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    idleTimeout: 5 * SECOND,
    socketCloseTimeout: 0,
    requireTLS: new URL(url).username !== '',
  });
  function fail({code, command, responseCode: status}) {
    // Any other refusal is of the operator's account, and can be put right.
    const isOfMessage = ['RCPT TO', 'DATA'].includes(command) && status !== 530;
    throw new SendFailure(
      [code, command, status],
      isOfMessage && status >= 500,
    );
  }
  return {
    places: MAIL_PLACES,
    send: (to, {title, body}, signal) =>
      transport
        .sendMail({from, to, subject: title, text: body, signal})
        .catch(fail),
    close: () => transport.close(),
  };
}

const TEXT_REFUSED = [400, 410, 413, 422];

const byText = ({smsWebhookUrl}) => ({
  places: OTHER_PLACES,
  async send(to, {title, body}, signal) {
    const {status, data} = await axios
      .post(
        smsWebhookUrl,
        {to, text: `${title}\n${body}`},
        {signal, maxRedirects: 0, responseType: 'stream', validateStatus: null},
      )
      .catch(({code}) => Promise.reject(new SendFailure([code])));
    // The status says it all, and the rest may never come.
    data.destroy();
    if (status < 200 || status > 299) {
      throw new SendFailure(['HTTP', status], TEXT_REFUSED.includes(status));
    }
  },
});

const inTerminal = print => ({
  places: OTHER_PLACES,
  send: async (to, {body}) => print(`To ${to}: ${body}`),
});

const NO_WAY = {
  places: OTHER_PLACES,
  send: () => Promise.reject(new SendFailure(['no sender is set'])),
};

/** Sends through the operator's own SMTP server and SMS gateway. */
export function createSender(settings, print, deadline = DEADLINE) {
  const {email, phone} = settings.codesInTerminal
    ? {email: inTerminal(print), phone: inTerminal(print)}
    : {
        email: settings.smtpUrl ? byMail(settings) : NO_WAY,
        phone: settings.smsWebhookUrl ? byText(settings) : NO_WAY,
      };
  const channels = {email, phone};
  const codeTurns = {
    email: new Semaphore(email.places.codes),
    phone: new Semaphore(phone.places.codes),
  };
  const underWay = new Set();

  async function inTime(work) {
    const sending = new AbortController();
    const timer = setTimeout(() => sending.abort(), deadline);
    underWay.add(sending);
    try {
      await work(sending.signal);
    } finally {
      clearTimeout(timer);
      underWay.delete(sending);
    }
  }

  return {
    places: {email: email.places, phone: phone.places},
    canSend: channel => channels[channel] !== NO_WAY,
    send: ({channel, address}, message) =>
      inTime(signal => channels[channel].send(address, message, signal)),
    /** Codes take turns, so that a flood of them leaves room for alerts. */
    sendCode: ({channel, address}, message) =>
      inTime(signal =>
        codeTurns[channel].runExclusive(() =>
          channels[channel].send(address, message, signal),
        ),
      ),
    /** Breaks off what is under way. */
    close() {
      underWay.forEach(sending => sending.abort());
      email.close?.();
    },
  };
}
