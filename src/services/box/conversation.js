import pTimeout from 'p-timeout';
import {BoxError} from './boxLink.js';

const DENIALS = {code: 'wrongCode', wait: 'tooManyTries', key: 'needsCode'};

/** One connection to a box, on which a question can wait for its answer. */
export class Conversation {
  isOpen = true;
  /** Gets every message that is not an awaited answer. */
  onNews = () => {};
  onClose = () => {};
  #question = null;

  static async open(link, deviceId, {replyWithin = 10_000, ...options}) {
    const conversation = new Conversation();
    conversation.replyWithin = replyWithin;
    conversation.connection = await link.connect(deviceId, {
      ...options,
      onMessage: message => conversation.#hear(message),
      onClose: () => conversation.#end(),
    });
    return conversation;
  }

  send(message) {
    return this.connection.send(message);
  }

  async ask(message, isAnswer) {
    const answer = new Promise((resolve, reject) => {
      this.#question = {isAnswer, resolve, reject};
    });
    const deadline = {
      milliseconds: this.replyWithin,
      message: new BoxError('timeout'),
    };
    try {
      const sent = this.send(message).then(() => pTimeout(answer, deadline));
      return await Promise.race([sent, answer.then(() => sent)]);
    } finally {
      this.#question = null;
    }
  }

  close() {
    this.#end();
    return this.connection.close();
  }

  #hear(message) {
    if (!this.isOpen) return;
    if (message.ev === 'denied' && this.#question) {
      const {why, wait: seconds} = message;
      this.#question.reject(
        new BoxError(DENIALS[why], {seconds, isDenied: true}),
      );
    } else if (this.#question?.isAnswer(message)) {
      this.#question.resolve(message);
    } else {
      this.onNews(message);
    }
  }

  #end() {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.#question?.reject(new BoxError('dropped'));
    this.onClose();
  }
}
