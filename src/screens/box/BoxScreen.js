import {useTranslation} from 'react-i18next';
import {COMPARTMENTS} from '../../../domain/box/compartments';
import {compartmentView} from '../../../domain/box/view';
import BoxActions, {ForgetButton} from '../../components/box/BoxActions';
import BoxPicture from '../../components/box/BoxPicture';
import BoxStatus from '../../components/box/BoxStatus';
import BoxWarnings from '../../components/box/BoxWarnings';
import CompartmentCard, {
  LOCK_LOOKS,
} from '../../components/box/CompartmentCard';
import HistoryCard from '../../components/box/HistoryCard';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useSenior} from '../../context/SeniorProvider';

export default function BoxScreen() {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  const {box} = household;
  const views = box
    ? COMPARTMENTS.map(no => compartmentView(household, no, now))
    : [];
  const cellOf = no => ({
    icon: LOCK_LOOKS[views[no - 1].lock].icon,
    isEmpty: !views[no - 1].medicine,
  });
  return (
    <Screen title={t('box.title')} subtitle={box?.id ?? t('box.none')}>
      {box && (
        <Card>
          <BoxPicture label={t('box.picture')} cellOf={cellOf} />
          <BoxStatus />
        </Card>
      )}
      <BoxWarnings />
      <BoxActions />
      {views.map(view => (
        <CompartmentCard key={view.no} view={view} />
      ))}
      <HistoryCard />
      {box && <ForgetButton />}
    </Screen>
  );
}
