import {useNavigation} from '@react-navigation/native';
import {troublesOf} from '../../domain/box/health';
import {undeliveredChanges} from '../../domain/box/plan';
import {compartmentView} from '../../domain/box/view';
import {quantityText} from '../../domain/wording/amounts';
import {momentText} from '../../domain/wording/clock';
import {troubleText} from '../../domain/wording/notices';
import {useSenior} from '../context/SeniorProvider';
import {useWords} from '../context/WordsProvider';
import {useSignal} from './useSignal';
import {useWrite} from './useWrite';

function ofCompartment(view, {t, write, handle}) {
  const {no, dropped, countDiffers, pillCount, medicine, leftover, move} = view;
  return [
    dropped.length > 0 && {
      id: `dropped${no}`,
      title: dropped.map(what => t(`box.dropped.${what}`, {no})).join(' '),
      actions: [
        {
          label: t('common.ok'),
          onPress: () => write('acknowledgeDropped', {no}),
        },
      ],
    },
    countDiffers && {
      id: `differs${no}`,
      title: t('box.differs.title', {name: medicine.name}),
      text: t('box.differs.text', {
        no,
        pillCount,
        stock: quantityText(medicine.stock),
      }),
      actions: [handle('box.differs.recount', 'fill', [no])],
    },
    move &&
      medicine && {
        id: `move${no}`,
        icon: 'swap-horizontal',
        title: t('box.toMove.title', {name: medicine.name}),
        text: t('box.toMove.text', {
          no,
          to: move.to,
          context: move.to ? undefined : 'out',
        }),
        actions: [
          handle('handling.move.label', 'move', move.to ? [no, move.to] : [no]),
          {
            label: t('box.toMove.leave'),
            onPress: () => write('callOffMove', {no}),
          },
        ],
      },
    leftover && {
      id: `empty${no}`,
      icon: 'archive-remove',
      title: t('box.leftover.title', {no, name: leftover.name}),
      text: t('box.leftover.text'),
      actions: [handle('handling.empty.label', 'empty', [no])],
    },
  ];
}

/** What is wrong with the box, or waits to be done at it. */
export function useBoxToDos() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {household, box: agent, zone, now} = useSenior();
  const {pairing, isConnected} = useSignal(agent.state);
  const write = useWrite();
  const {box} = household;
  if (pairing && pairing.serial !== box?.id)
    return [{id: 'notCleared', title: t('box.notCleared')}];
  if (!box) return [];
  const handle = (label, purpose, lids) => ({
    label: t(label),
    onPress: () => navigate('Handling', {purpose, lids}),
  });
  const pair = {label: t('box.pairAgain'), onPress: () => navigate('Pairing')};
  const {battery, contact} = troublesOf(household, now);
  const trouble = (name, actions) => ({
    id: name,
    tone: name === 'lowBattery' ? 'warn' : 'bad',
    title: t(`box.trouble.${name}`),
    text: troubleText({trouble: name, battery: box.battery}),
    actions,
  });
  const changes = isConnected ? [] : undeliveredChanges(household);
  return [
    pairing?.needsCode
      ? {
          id: 'needsCode',
          tone: 'bad',
          title: t('box.trouble.noPhone'),
          text: t('box.problem.needsCode'),
          actions: [pair],
        }
      : contact &&
        !isConnected &&
        trouble(contact, [!pairing && contact !== 'silent' && pair]),
    battery && trouble(battery),
    changes.length > 0 && {
      id: 'behind',
      title: t('box.behind.title'),
      text: t('box.behind.text', {
        count: changes.length,
        list: changes.map(({no}) => no).join(', '),
        when: momentText(
          Math.min(...changes.map(({affectsAt}) => affectsAt)),
          zone,
          now,
        ),
      }),
    },
    ...box.compartments.flatMap(({no}) =>
      ofCompartment(compartmentView(household, no, now), {t, write, handle}),
    ),
  ].filter(Boolean);
}
