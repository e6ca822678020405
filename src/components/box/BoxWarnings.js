import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {undeliveredChanges} from '../../../domain/box/plan';
import {compartmentView, hasLowBattery} from '../../../domain/box/view';
import {momentText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useSignal} from '../../hooks/useSignal';
import {useStartRefill} from '../../hooks/useStartRefill';
import {useWrite} from '../../hooks/useWrite';
import Button from '../ui/Button';
import Callout from '../ui/Callout';

function CompartmentWarnings({
  view: {no, dropped, countDiffers, pillCount, medicine},
}) {
  const {t} = useTranslation();
  const write = useWrite();
  const startRefill = useStartRefill();
  return (
    <>
      {dropped.length > 0 && (
        <Callout
          text={dropped.map(what => t(`box.dropped.${what}`, {no})).join(' ')}>
          <Button
            tone="plain"
            label={t('common.ok')}
            steady
            onPress={() => write('acknowledgeDropped', {no})}
          />
        </Callout>
      )}
      {countDiffers && (
        <Callout
          title={t('box.differs.title', medicine)}
          text={t('box.differs.text', {no, pillCount, stock: medicine.stock})}>
          <Button
            tone="plain"
            label={t('box.differs.recount')}
            steady
            onPress={() => startRefill(no)}
          />
        </Callout>
      )}
    </>
  );
}

/** What is wrong with the box, wherever a person would need to know. */
export default function BoxWarnings() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {household, box: agent, zone, now} = useSenior();
  const {pairing, isConnected} = useSignal(agent.state);
  const {box} = household;
  if (pairing && pairing.serial !== box?.id)
    return <Callout text={t('box.notCleared')} />;
  if (!box) return null;
  const changes = isConnected ? [] : undeliveredChanges(household);
  return (
    <>
      {pairing?.needsCode && (
        <Callout tone="bad" text={t('box.problem.needsCode')}>
          <Button
            label={t('box.pairAgain')}
            onPress={() => navigate('Pairing')}
          />
        </Callout>
      )}
      {changes.length > 0 && (
        <Callout
          title={t('box.behind.title')}
          text={t('box.behind.text', {
            count: changes.length,
            list: changes.map(({no}) => no).join(', '),
            when: momentText(
              Math.min(...changes.map(({affectsAt}) => affectsAt)),
              zone,
              now,
            ),
          })}
        />
      )}
      {hasLowBattery(box) && (
        <Callout
          icon="battery-alert"
          title={t('box.lowBattery.title')}
          text={t('box.lowBattery.text', box)}
        />
      )}
      {box.compartments.map(({no}) => (
        <CompartmentWarnings
          key={no}
          view={compartmentView(household, no, now)}
        />
      ))}
    </>
  );
}
