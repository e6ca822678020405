import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {stateOf} from '../../../domain/doses/timeline';
import {dosesToTake, nextDoses} from '../../../domain/doses/today';
import {roundsOf} from '../../../domain/rounds';
import {momentText} from '../../../domain/wording/clock';
import {noticeText} from '../../../domain/wording/notices';
import {listText} from '../../../domain/wording/prescription';
import {worryAbout} from '../../../domain/worries';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {useNewsAt} from '../../hooks/useNewsAt';
import {capitalised, namesText, roundTitle} from '../../utils/doseText';
import {questionText} from '../../utils/openingText';
import CallButton from '../circle/CallButton';
import RoundSheet from '../doses/RoundSheet';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Row from '../ui/Row';
import NoNewsRow from './NoNewsRow';

function wordsOf(worry, {t, household, zone, now}) {
  const {kind, notice, doses, count, question, trouble} = worry;
  const when = ({at}) => momentText(at, zone, now);
  if (kind === 'notice') {
    return {
      title: noticeText(notice, household.profile).title,
      detail: capitalised(when(notice)),
    };
  }
  if (kind === 'question')
    return {
      title: questionText(household, question, now, {isDistant: true}).title,
    };
  if (kind === 'box') return {title: t(`box.trouble.${trouble}`)};
  if (kind === 'doubled') {
    return {
      title: t('family.doubled', {name: doses[0].name}),
      detail: capitalised(listText(doses.map(({report}) => when(report)))),
    };
  }
  const names = namesText(doses);
  return {
    title: t(`family.${kind}`, {when: roundTitle(doses[0], zone, now)}),
    detail: count > doses.length ? t('family.inAll', {names, count}) : names,
  };
}

function AllWellRow() {
  const {t} = useWords();
  const {household, zone, now} = useSenior();
  const due = roundsOf(dosesToTake(household, now))
    .flatMap(({doses}) => doses)
    .filter(dose => stateOf(dose, now) === 'due');
  const [next] = nextDoses(household, now);
  return (
    <Row
      icon="check"
      tone="good"
      title={t('family.allWell')}
      detail={
        due.length > 0
          ? t('family.dueNow', {names: namesText(due)})
          : next && t('today.next', {when: momentText(next.dueAt, zone, now)})
      }
    />
  );
}

/** For family: is all well, and what can I do? */
export default function StatusCard() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {isCaughtUp} = useAccount();
  const senior = useSenior();
  const {household} = senior;
  const newsAt = useNewsAt();
  const [open, setOpen] = useState(null);
  const worry = worryAbout(household, newsAt);
  const words = worry && wordsOf(worry, {...senior, t});
  return (
    <Card testID="status">
      {!isCaughtUp && <NoNewsRow />}
      {worry && (
        <Row
          icon="alert"
          tone={worry.kind === 'skipped' ? 'warn' : 'bad'}
          {...words}
          onPress={() =>
            worry.doses
              ? setOpen({title: words.title, doses: worry.doses})
              : navigate('ToDo')
          }
        />
      )}
      {isCaughtUp && !worry && <AllWellRow />}
      <CallButton tone={worry ? undefined : 'info'} />
      {!household.profile.phone && (
        <Button
          tone="info"
          icon="phone-plus"
          label={t('family.addNumber')}
          onPress={() => navigate('Profile')}
        />
      )}
      {open && <RoundSheet {...open} onClose={() => setOpen(null)} />}
    </Card>
  );
}
