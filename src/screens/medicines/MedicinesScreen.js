import {asItStands, isCurrent} from '../../../domain/medicines/prescriptions';

import PassedDosesCard from '../../components/doses/PassedDosesCard';
import DoubleQuestions from '../../components/medicines/DoubleQuestions';
import MedicineRow from '../../components/medicines/MedicineRow';
import PauseCards from '../../components/pauses/PauseCards';
import BoxToDos from '../../components/toDos/BoxToDos';
import SyncCards from '../../components/today/SyncCards';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWhose} from '../../hooks/useWhose';

const rowsOf = medicines =>
  medicines.map(medicine => (
    <MedicineRow key={medicine.id} medicine={medicine} />
  ));

export default function MedicinesScreen({navigation}) {
  const {t} = useWords();
  const {household, now} = useSenior();
  const whose = useWhose();
  const medicines = Object.values(household.medicines)
    .map(medicine => asItStands(medicine, now))
    .sort((a, b) => a.name.localeCompare(b.name));
  const current = medicines.filter(one => isCurrent(one, now));
  const past = medicines.filter(one => !current.includes(one));
  return (
    <Screen
      title={t('medicine.list')}
      subtitle={whose(t('medicine.count', {count: current.length}))}>
      <Button
        icon="plus"
        label={t('medicine.add')}
        onPress={() => navigation.navigate('MedicineEditor')}
      />
      <SyncCards />
      <DoubleQuestions />
      <PauseCards />
      <BoxToDos />
      <PassedDosesCard />
      {current.length > 0 && <Card testID="current">{rowsOf(current)}</Card>}
      {current.length > 0 && (
        <Button
          tone="info"
          icon="pause"
          label={t('pauses.all')}
          onPress={() => navigation.navigate('Pause')}
        />
      )}
      {past.length > 0 && (
        <Card title={t('medicine.past')} testID="past">
          {rowsOf(past)}
        </Card>
      )}
    </Screen>
  );
}
