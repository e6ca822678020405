import {useState} from 'react';
import {View} from 'react-native';
import {DAYS_TO_CORRECT, stateOf} from '../../../domain/doses/timeline';
import {outcomeOfAll, roundsOf} from '../../../domain/rounds';
import {localDay} from '../../../domain/time';
import {dateText} from '../../../domain/wording/clock';
import {listText} from '../../../domain/wording/prescription';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {DOSE_LOOKS, tallyText} from '../../utils/doseText';
import RoundRow from '../doses/RoundRow';
import Card, {Divider} from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';

function Day({day, doses}) {
  const {t} = useWords();
  const {colors} = useLook();
  const {zone, now} = useSenior();
  const [isOpen, setOpen] = useState(false);
  const missed = [
    ...new Set(
      doses
        .filter(dose => stateOf(dose, now) === 'missed')
        .map(({name}) => name),
    ),
  ];
  const isPastCorrecting = day < localDay(now, zone) - DAYS_TO_CORRECT;
  return (
    <>
      <Row
        {...DOSE_LOOKS[outcomeOfAll(doses, now)]}
        aria-expanded={isOpen}
        title={dateText(day)}
        detail={tallyText(doses, now)}
        end={
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            color={colors.muted}
          />
        }
        onPress={() => setOpen(!isOpen)}>
        {missed.length > 0 && (
          <Text color={colors.bad.ink}>
            {t('history.missed', {list: listText(missed)})}
          </Text>
        )}
      </Row>
      {isOpen && (
        <View testID="history-day" className="gap-1 pl-4">
          {roundsOf(doses).map(round => (
            <RoundRow
              key={round.id}
              round={round}
              isPastCorrecting={isPastCorrecting}
            />
          ))}
          <Divider />
        </View>
      )}
    </>
  );
}

/** The days that had doses, the latest first. Each opens to its rounds. */
export default function DaysCard({days, doses}) {
  return (
    <Card isList testID="days">
      {[...days].reverse().map(day => {
        const own = doses.filter(dose => dose.day === day);
        return own.length > 0 && <Day key={day} day={day} doses={own} />;
      })}
    </Card>
  );
}
