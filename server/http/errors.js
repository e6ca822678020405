import {Refusal} from '../../domain/refusal.js';
import {say} from '../../domain/wording/say.js';
import {isStorageFull} from '../database/space.js';

// Any other refusal conflicts with the state of the household: 409.
const STATUS = {
  invalid: 400,
  unreadable: 400,
  tooOld: 400,
  rangeTooLong: 400,
  rangeBackwards: 400,
  profileNeeded: 400,
  wrongInvitation: 400,
  noSender: 400,
  inFuture: 400,
  alreadyEnded: 400,
  schedulesClash: 400,
  startsTooLate: 400,
  tooFarBack: 400,
  longBeforeDue: 400,
  pauseTooLong: 400,
  pauseBackwards: 400,
  badPhoto: 400,
  darkPhoto: 400,
  bookingLength: 400,
  bookingTooSoon: 400,
  bookingTooFar: 400,
  signedOut: 401,
  wrongCode: 401,
  notAllowed: 403,
  codeForSenior: 403,
  notYours: 403,
  bookingOver: 403,
  notFound: 404,
  noInformation: 404,
  tooLarge: 413,
  keyReused: 422,
  updateApp: 426,
  tooFast: 429,
  sendFailed: 503,
};

export const statusOf = ({code}) => STATUS[code.split('.')[0]] ?? 409;

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal('tooLarge');
  // Express and its body parser mark the faults that are the caller's.
  if (error.status < 500) return new Refusal('unreadable');
  return null;
}

export const handleErrors = log => (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const refusal = asRefusal(error);
  if (refusal) return response.status(statusOf(refusal)).json({error: refusal});
  const isFull = isStorageFull(error);
  const route = request.route?.path;
  if (!isFull) log.error({error, route}, 'a request failed');
  // A phone keeps a write and tries again on this code only.
  const code = 'serverError';
  const message = say(isFull ? 'server.full' : 'server.failed');
  const status = isFull || route === '/health' ? 503 : 500;
  return response.status(status).json({error: {code, message}});
};
