import {stockNeed} from '../../../domain/medicines/forecast';
import {asItStands} from '../../../domain/medicines/prescriptions';
import {standingWarnings} from '../../../domain/reminderReach';
import {noticeText} from '../../../domain/wording/notices';

import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useBoxToDos} from '../../hooks/useBoxToDos';
import {useNoticeToDos} from '../../hooks/useNoticeToDos';
import {useOutingToDos} from '../../hooks/useOutingToDos';
import {stockText} from '../../utils/medicineText';
import RefillButton from '../medicines/RefillButton';

function useStockToDos() {
  const {t} = useWords();
  const {household, now} = useSenior();
  return Object.values(household.medicines).flatMap(stored => {
    const need = stockNeed(household, stored, now);
    if (!need) return [];
    const medicine = asItStands(stored, now);
    const {id, name, compartment: no} = medicine;
    return {
      id,
      testID: 'refill-reminder',
      icon: 'pill-multiple',
      tone: medicine.stock === 0 ? 'bad' : 'warn',
      title: t(`today.need.${need}`, {
        name,
        no,
        context: no ? 'boxed' : undefined,
      }),
      text: stockText(household, medicine, now),
      buttons: (
        <>
          {need !== 'order' && (
            <RefillButton medicine={medicine} tone="plain" />
          )}
          {/order/i.test(need) && (
            <RefillButton medicine={medicine} kind="delivery" tone="plain" />
          )}
        </>
      ),
    };
  });
}

/** Another member's phone that has not planned more reminders. */
function useReminderToDos() {
  const {household} = useSenior();
  const {user} = useAccount();
  return standingWarnings(household)
    .filter(({userId}) => userId !== user?.id)
    .map(notice => {
      const {title, body: text} = noticeText(notice, household.profile);
      return {id: notice.id, icon: 'bell-off', tone: 'bad', title, text};
    });
}

/** Everything that needs doing, but not this minute. The worst comes first. */
export function useToDos() {
  const all = [
    ...useNoticeToDos(),
    ...useReminderToDos(),
    ...useBoxToDos(),
    ...useStockToDos(),
    ...useOutingToDos().filter(({isOver}) => isOver),
  ];
  return all.sort((a, b) => (b.tone === 'bad') - (a.tone === 'bad'));
}
