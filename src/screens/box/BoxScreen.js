import {COMPARTMENTS} from '../../../domain/box/compartments';
import {compartmentView} from '../../../domain/box/view';
import BoxActions, {ForgetButton} from '../../components/box/BoxActions';
import BoxPicture from '../../components/box/BoxPicture';
import BoxStatus from '../../components/box/BoxStatus';
import HistoryCard from '../../components/box/HistoryCard';
import LidRow from '../../components/box/LidRow';
import LockAllButton from '../../components/box/LockAllButton';
import BoxToDos from '../../components/toDos/BoxToDos';
import Button, {ButtonRow} from '../../components/ui/Button';
import Callout from '../../components/ui/Callout';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useBoxStatus} from '../../hooks/useBoxStatus';
import {useWhose} from '../../hooks/useWhose';
import {LOCK_LOOKS} from '../../utils/lidText';

export default function BoxScreen({navigation, route}) {
  const {t} = useWords();
  const {household, now} = useSenior();
  const whose = useWhose();
  const views = household.box
    ? COMPARTMENTS.map(no => compartmentView(household, no, now))
    : [];
  const filled = views
    .filter(({medicine, leftover}) => medicine && !leftover)
    .map(({no}) => no);
  const cellOf = no => ({
    icon: LOCK_LOOKS[views[no - 1].lock].icon,
    isEmpty: !views[no - 1].medicine,
  });
  const putOff = () => navigation.setParams({isNew: false});
  function load(isConfirmed) {
    putOff();
    navigation.navigate('Handling', {
      purpose: 'load',
      lids: filled,
      isConfirmed,
    });
  }
  return (
    <Screen title={t('box.title')} subtitle={whose(useBoxStatus().line)}>
      {route.params?.isNew && filled.length > 0 && (
        <Callout
          tone="info"
          icon="pill-multiple"
          title={t('handling.load.offer')}>
          <ButtonRow>
            <Button
              grow
              steady
              label={t('handling.load.label')}
              onPress={() => load(false)}
            />
            <Button
              grow
              steady
              tone="plain"
              label={t('handling.later')}
              onPress={putOff}
            />
          </ButtonRow>
        </Callout>
      )}
      <BoxStatus />
      <BoxToDos />
      {views.length > 0 && (
        <Card isList>
          <BoxPicture label={t('box.picture')} cellOf={cellOf} />
          {views.map(view => (
            <LidRow key={view.no} view={view} />
          ))}
        </Card>
      )}
      {filled.length > 0 && (
        <ButtonRow>
          <Button
            grow
            steady
            icon="pill-multiple"
            label={t('refill.title')}
            onPress={() => load(true)}
          />
          <LockAllButton tone="info" />
        </ButtonRow>
      )}
      <BoxActions />
      <HistoryCard />
      {household.box && <ForgetButton />}
    </Screen>
  );
}
