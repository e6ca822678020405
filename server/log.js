import pino from 'pino';

const CONTACT = /\S+@[\w.-]+(?![\w/.-])|\+\d{6,}/g;
const QUOTED = /".*"/gs;

// The database's errors of class 22, and JSON's, quote the value that was bad.
const quotesData = ({code, name}) => /^22/.test(code) || name === 'SyntaxError';

/** An error's other fields can hold a row, an address or a message's text. */
export function errorForLog(error) {
  const stack = (error.stack ?? '').replace(CONTACT, '…');
  return {
    code: error.code,
    stack: quotesData(error) ? stack.replace(QUOTED, '…') : stack,
  };
}

/** If the log cannot be written, the server goes on without it. */
export function createLog(level) {
  const out = pino.destination({sync: true, maxLength: 2 ** 20});
  out.on('error', () => {});
  return pino({level, serializers: {error: errorForLog}}, out);
}
