import CaretakerCard from '../../components/care/CaretakerCard';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import {useWords} from '../../context/WordsProvider';
import {availabilityText} from '../../utils/careText';

export default function CaretakerScreen({navigation, route}) {
  const {t} = useWords();
  const {caretaker, search} = route.params;
  return (
    <Screen title={t('caretaker.title')}>
      <CaretakerCard caretaker={caretaker} />
      <Card>
        <Row icon="account" title={t('caretaker.bio')} detail={caretaker.bio} />
        <Row
          icon="school"
          title={t('caretaker.qualifications')}
          detail={caretaker.qualifications}
        />
        <Row
          icon="translate"
          title={t('caretaker.languages')}
          detail={caretaker.languages}
        />
        <Row
          icon="calendar"
          title={t('caretaker.availability')}
          detail={availabilityText(caretaker, search.start)}
        />
      </Card>
      <Button
        label={t('booking.request')}
        onPress={() => navigation.navigate('BookingReview', route.params)}
      />
    </Screen>
  );
}
