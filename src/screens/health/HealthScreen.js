import {useState} from 'react';
import AboutCard from '../../components/circle/AboutCard';
import SeniorScreen from '../../components/circle/SeniorScreen';
import Choices from '../../components/form/Choices';
import MilestonesPane from '../../components/health/MilestonesPane';
import ReadingsPane from '../../components/health/ReadingsPane';
import SyncCards from '../../components/today/SyncCards';
import {useWords} from '../../context/WordsProvider';

const PANES = {readings: ReadingsPane, milestones: MilestonesPane};

export default function HealthScreen() {
  const {t} = useWords();
  const [pane, setPane] = useState('readings');
  const Pane = PANES[pane];
  return (
    <SeniorScreen title={t('tab.Health')} subtitle={t('log.subtitle')}>
      <Choices
        segmented
        label={t('log.title')}
        value={pane}
        onChange={setPane}
        options={Object.keys(PANES).map(value => ({
          value,
          label: t(`log.${value}`),
        }))}
      />
      <SyncCards />
      <Pane />
      <AboutCard />
    </SeniorScreen>
  );
}
