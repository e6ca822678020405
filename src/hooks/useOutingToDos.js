import {useNavigation} from '@react-navigation/native';
import {openOutings} from '../../domain/box/outings';
import {asItStands} from '../../domain/medicines/prescriptions';
import {amountText} from '../../domain/wording/amounts';
import {momentText} from '../../domain/wording/clock';
import {useSenior} from '../context/SeniorProvider';
import {useWords} from '../context/WordsProvider';
import {useWrite} from './useWrite';

/** Doses that were taken along, while they are away and until the rest is put back. */
export function useOutingToDos() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {household, zone, now} = useSenior();
  const write = useWrite();
  return openOutings(household, now).map(
    ({id: outingId, until, items: all}) => {
      const items = all
        .filter(
          ({medicineId, left}) => left > 0 && household.medicines[medicineId],
        )
        .map(({medicineId, left: amount}) => ({
          ...asItStands(household.medicines[medicineId], now),
          medicineId,
          amount,
        }));
      const lids = household.box
        ? items.flatMap(({compartment}) => compartment ?? [])
        : [];
      const unused = items
        .map(item => `${item.name}: ${amountText(item)}`)
        .join(', ');
      const isOver = until <= now;
      const putBack = () =>
        navigate('Handling', {
          purpose: 'putBack',
          outingId,
          lids,
          items: items.map(({medicineId, amount}) => ({medicineId, amount})),
        });
      return {
        id: outingId,
        isOver,
        tone: 'info',
        icon: 'bag-suitcase',
        title: t(isOver ? 'away.over' : 'away.running', {
          when: momentText(until, zone, now),
        }),
        text: unused ? t('away.unused', {list: unused}) : undefined,
        actions: [
          lids.length > 0 && {
            label: t('handling.putBack.label'),
            onPress: putBack,
          },
          (isOver || lids.length === 0) && {
            label: t(isOver ? 'away.notGoingBack' : 'away.back'),
            onPress: () => write('endOuting', {outingId, returns: false}),
          },
        ],
      };
    },
  );
}
