import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {byTime} from '../../../domain/doses/schedule';
import {dosesBeforeSaving} from '../../../domain/doses/today';
import {amountText, nameText} from '../../../domain/wording/amounts';
import {timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import WhenTaken from './WhenTaken';

/** Offers to record today's doses whose time had passed when they were saved. With `isBrief`, several are one row. */
export default function PassedDosesCard({isBrief}) {
  const {navigate} = useNavigation();
  const {t} = useWords();
  const {household, zone, now} = useSenior();
  const [open, setOpen] = useState(null);
  const doses = Object.values(household.medicines)
    .flatMap(medicine => dosesBeforeSaving(household, medicine, now))
    .sort(byTime);
  const close = () => setOpen(null);
  if (doses.length === 0) return null;
  if (isBrief && doses.length > 1) {
    return (
      <Card isList>
        <Row
          icon="history"
          title={t('today.passed.title')}
          detail={t('today.passed.count', {count: doses.length})}
          onPress={() => navigate('Medicines')}
        />
      </Card>
    );
  }
  return (
    <Card title={t('today.passed.title')} testID="passed">
      <Text muted>{t('today.passed.text', {count: doses.length})}</Text>
      {doses.map(dose => (
        <Row
          key={dose.id}
          title={`${timeText(dose.dueAt, zone)} · ${nameText(dose)}`}
          detail={amountText(dose)}
          onPress={() => setOpen(dose)}
        />
      ))}
      {open && (
        <Sheet
          title={nameText(open)}
          closeLabel={t('today.passed.no')}
          onClose={close}>
          <Text variant="strong">{amountText(open)}</Text>
          <WhenTaken dose={open} onDone={close} />
        </Sheet>
      )}
    </Card>
  );
}
