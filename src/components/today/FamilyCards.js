import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {isExtra, isTaken, stateOf} from '../../../domain/doses/timeline';
import {
  eventsOfDay,
  lastSevenDays,
  nextDoses,
} from '../../../domain/doses/today';
import {worryAbout} from '../../../domain/rounds';
import {localDay} from '../../../domain/time';
import {
  bareTimeText,
  momentText,
  shortDateText,
  timeText,
} from '../../../domain/wording/clock';
import {noticeText} from '../../../domain/wording/notices';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {capitalised} from '../../utils/doseText';
import {questionText} from '../../utils/openingText';
import CallButton from '../circle/CallButton';
import RoundSheet from '../doses/RoundSheet';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Figures from '../ui/Figures';
import Row from '../ui/Row';

function wordsOf(
  {kind, notice, round, question, trouble},
  {t, household, zone, now},
) {
  if (kind === 'notice') {
    return {
      title: noticeText(notice, household.profile).title,
      detail: capitalised(momentText(notice.at, zone, now)),
    };
  }
  if (kind === 'question')
    return {
      title: questionText(household, question, now, {isDistant: true}).title,
    };
  if (kind === 'box') return {title: t(`box.trouble.${trouble}`)};
  const isToday = localDay(round.dueAt, zone) === localDay(now, zone);
  return {
    title: t('family.notRecorded', {
      when: isToday
        ? timeText(round.dueAt, zone)
        : capitalised(momentText(round.dueAt, zone, now)),
    }),
    detail: t('family.andMore', {
      name: round.doses[0].name,
      count: round.doses.length - 1,
    }),
  };
}

function StatusCard() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {link} = useAccount();
  const senior = useSenior();
  const {household, zone, now} = senior;
  const [open, setOpen] = useState(null);
  const worry = worryAbout(household, now);
  const [next] = nextDoses(household, now);
  const calm =
    link === 'online'
      ? {icon: 'check', tone: 'good', title: t('family.allWell')}
      : {icon: 'cloud-off-outline', tone: 'plain', title: t('family.stale')};
  return (
    <Card testID="status">
      {worry ? (
        <Row
          icon="alert"
          tone="bad"
          {...wordsOf(worry, {...senior, t})}
          onPress={() =>
            worry.round ? setOpen(worry.round) : navigate('ToDo')
          }
        />
      ) : (
        <Row
          {...calm}
          detail={
            next && t('today.next', {when: momentText(next.dueAt, zone, now)})
          }
        />
      )}
      <CallButton tone={worry ? undefined : 'info'} />
      {!household.profile.phone && (
        <Button
          tone="info"
          icon="phone-plus"
          label={t('family.addNumber')}
          onPress={() => navigate('Profile')}
        />
      )}
      {open && (
        <RoundSheet
          title={timeText(open.dueAt, zone)}
          doses={open.doses}
          onClose={() => setOpen(null)}
        />
      )}
    </Card>
  );
}

function FamilyFigures() {
  const {t} = useWords();
  const {household, zone, now} = useSenior();
  const soFar = eventsOfDay(household, now, 0).filter(
    dose => dose.dueAt && !isExtra(dose) && stateOf(dose, now) !== 'pending',
  );
  const {taken, late, missed} = lastSevenDays(household, now);
  const counted = taken + late + missed;
  const heardAt = household.box?.lastSyncAt;
  const isHeardToday =
    heardAt && localDay(heardAt, zone) === localDay(now, zone);
  const figures = [
    {
      label: t('family.soFar'),
      value: t('family.of', {
        taken: soFar.filter(isTaken).length,
        all: soFar.length,
      }),
    },
    // Rounded down, so that 100% means that nothing was missed.
    counted > 0 && {
      label: t('family.week'),
      value: `${Math.floor((100 * (taken + late)) / counted)}%`,
    },
    heardAt && {
      label: t('family.boxHeard'),
      value: isHeardToday
        ? bareTimeText(heardAt, zone)
        : shortDateText(localDay(heardAt, zone)),
    },
  ];
  return <Figures testID="figures" figures={figures.filter(Boolean)} />;
}

/** For family: is all well, and what can I do? */
export default function FamilyCards() {
  const {medicines} = useSenior().household;
  return (
    Object.keys(medicines).length > 0 && (
      <>
        <StatusCard />
        <FamilyFigures />
      </>
    )
  );
}
