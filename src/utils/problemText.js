import {Refusal} from '../../domain/refusal';
import {say} from '../../domain/wording/say';
import {BoxError} from '../services/box/boxLink';
import {DeviceError} from '../services/device/deviceError';

export function problemText(error) {
  if (error instanceof Refusal) return error.message;
  if (error instanceof BoxError)
    return say(`box.problem.${error.code}`, error.values);
  if (error instanceof DeviceError) return say(`problem.${error.code}`);
  return say(error.isAxiosError ? 'problem.offline' : 'problem.failed');
}
