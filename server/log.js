import pino from 'pino';

// The database quotes the value that it could not take.
const PRIVATE = /"[^\n]*"|\S+@[\w.-]+(?![\w/.-])|\+\d{6,}/g;

// An error's other fields can hold a row, an address or a message's text.
const serializers = {
  error: ({code, stack}) => ({code, stack: stack?.replace(PRIVATE, '…')}),
};

/** The log is dropped, and the server goes on, if it cannot be written. */
export function createLog(level) {
  const out = pino.destination({sync: true, maxLength: 2 ** 20});
  out.on('error', () => {});
  return pino({level, serializers}, out);
}
