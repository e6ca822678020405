import {useState} from 'react';
import CountStep from '../../components/handling/CountStep';
import LoadSteps from '../../components/handling/LoadSteps';
import OpenLids from '../../components/handling/OpenLids';
import PracticeBoxButton from '../../components/practice/PracticeBoxButton';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWhose} from '../../hooks/useWhose';
import {useWrite} from '../../hooks/useWrite';
import {handlingPlan} from '../../utils/handlingPlans';

function Steps({params, onDone}) {
  const {t} = useWords();
  const {household, now} = useSenior();
  const write = useWrite();
  const {purpose, lids} = params;
  const [isConfirmed, setConfirmed] = useState(params.isConfirmed);
  // What was agreed to stays as it is, whatever changes meanwhile.
  const [plan] = useState(() => handlingPlan(household, params, now));
  if (!isConfirmed) {
    return (
      <Card>
        <Text>
          {t('handling.confirm', {count: lids.length, list: lids.join(', ')})}
        </Text>
        <Button
          steady
          icon="lock-open-variant"
          label={t('handling.unlock')}
          onPress={() => setConfirmed(true)}
        />
      </Card>
    );
  }
  if (purpose === 'load') return <LoadSteps lids={lids} />;
  if (purpose === 'fill') return <CountStep no={lids[0]} leaves />;
  return (
    <OpenLids lids={lids} purpose={purpose}>
      {plan.lines.map(line => (
        <Text key={line} variant="strong">
          {line}
        </Text>
      ))}
      <Button
        steady
        label={t(`handling.${purpose}.done`)}
        onPress={async () => (await write(...plan.write)) && onDone()}
      />
    </OpenLids>
  );
}

/** The one guided flow for opening lids to handle pills, which is never a dose. */
export default function HandlingScreen({navigation, route: {params}}) {
  const {t} = useWords();
  const {box} = useSenior().household;
  const whose = useWhose();
  return (
    <Screen
      title={t(`handling.${params.purpose}.label`)}
      subtitle={whose(t(box ? 'handling.subtitle' : 'box.none'))}>
      {box && <Steps params={params} onDone={navigation.goBack} />}
      <PracticeBoxButton />
    </Screen>
  );
}
