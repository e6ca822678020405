import {View} from 'react-native';
import {hasPausedDose} from '../../../domain/doses/today';
import {outcomeOfAll} from '../../../domain/rounds';
import {nameText} from '../../../domain/wording/amounts';
import {shortWeekdayText} from '../../../domain/wording/clock';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {DOSE_LOOKS} from '../../utils/doseText';
import {byMedicine} from '../../utils/pastDoses';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

const NO_DOSE = {icon: 'circle-small'};

function Cell({outcome}) {
  const {colors} = useLook();
  const {icon, tone} = DOSE_LOOKS[outcome] ?? NO_DOSE;
  return (
    <View className="flex-1 items-center">
      <View
        className="rounded-full p-1"
        style={tone && {backgroundColor: colors[tone].tint}}>
        <Icon name={icon} size={22} color={colors[tone ?? 'plain'].ink} />
      </View>
    </View>
  );
}

/** Each medicine by day. Those with a missed dose come first. */
export default function WeekGrid({days, doses}) {
  const {t} = useWords();
  const {isCramped} = useLook();
  const {household, now} = useSenior();
  const hasMiss = own => outcomeOfAll(own, now) === 'missed';
  const rows = byMedicine(doses).sort((a, b) => hasMiss(b) - hasMiss(a));
  function outcomeOn(own, day) {
    const medicine = household.medicines[own[0].medicineId];
    const wasPaused = medicine && hasPausedDose(household, medicine, day);
    return (
      outcomeOfAll(
        own.filter(dose => dose.day === day),
        now,
      ) ?? (wasPaused ? 'paused' : 'none')
    );
  }
  return (
    <Card isList testID="week-grid">
      <View aria-hidden className="flex-row">
        {days.map(day => (
          <Text
            key={day}
            variant="label"
            muted
            style={{flex: 1, textAlign: 'center'}}>
            {shortWeekdayText(day).slice(0, isCramped ? 1 : 2)}
          </Text>
        ))}
      </View>
      {rows.map(own => {
        const outcomes = days.map(day => outcomeOn(own, day));
        const label = days.map(
          (day, index) =>
            `${shortWeekdayText(day)}: ${t(`dose.state.${outcomes[index]}`)}`,
        );
        return (
          <View key={own[0].medicineId} className="gap-1 pb-1">
            <Text variant="strong">{nameText(own.at(-1))}</Text>
            <View
              accessible
              role="img"
              aria-label={label.join(', ')}
              className="flex-row">
              {outcomes.map((outcome, index) => (
                <Cell key={days[index]} outcome={outcome} />
              ))}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
