import {words} from '../../domain/wording/say';
import {followPhoneLocale} from '../services/device/locale';
import account from './account';
import box from './box';
import care from './care';
import doses from './doses';
import editor from './editor';
import health from './health';
import medicines from './medicines';
import practice from './practice';
import reminders from './reminders';
import sync from './sync';

for (const part of [
  account,
  box,
  care,
  doses,
  editor,
  health,
  medicines,
  practice,
  reminders,
  sync,
]) {
  words.addResourceBundle('en', 'translation', part, true);
}
followPhoneLocale();
