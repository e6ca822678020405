import {words} from '../../domain/wording/say';
import {followPhoneLocale} from '../services/device/locale';
import account from './account';
import box from './box';
import doses from './doses';
import medicines from './medicines';
import practice from './practice';

for (const part of [account, box, doses, medicines, practice]) {
  words.addResourceBundle('en', 'translation', part, true);
}
followPhoneLocale();
