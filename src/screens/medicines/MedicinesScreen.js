import {useTranslation} from 'react-i18next';
import BoxWarnings from '../../components/box/BoxWarnings';
import MedicineCard from '../../components/medicines/MedicineCard';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';
import {useSenior} from '../../context/SeniorProvider';

export default function MedicinesScreen({navigation}) {
  const {t} = useTranslation();
  const medicines = Object.values(useSenior().household.medicines).sort(
    (a, b) => b.active - a.active || a.name.localeCompare(b.name),
  );
  const count = medicines.filter(({active}) => active).length;
  return (
    <Screen title={t('medicine.list')} subtitle={t('medicine.count', {count})}>
      <Button
        icon="plus"
        label={t('medicine.add')}
        onPress={() => navigation.navigate('MedicineEditor')}
      />
      <BoxWarnings />
      {medicines.map(medicine => (
        <MedicineCard key={medicine.id} medicine={medicine} />
      ))}
    </Screen>
  );
}
