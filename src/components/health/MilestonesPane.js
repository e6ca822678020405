import {useNavigation} from '@react-navigation/native';
import {newestFirst} from '../../../domain/health/log';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import EntryRow from './EntryRow';
import OlderEntries from './OlderEntries';

const rowOf = entry => (
  <EntryRow
    key={entry.id}
    entry={entry}
    editor="MilestoneEditor"
    icon="flag"
    tone="good"
    title={entry.title}
  />
);

export default function MilestonesPane() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const milestones = newestFirst(useSenior().household.milestones);
  return (
    <>
      <Button
        icon="plus"
        label={t('log.addMilestone')}
        onPress={() => navigate('MilestoneEditor')}
      />
      <Card testID="milestones">
        {milestones.map(rowOf)}
        <OlderEntries
          kind="milestones"
          rowOf={rowOf}
          none={milestones.length === 0 && <Text>{t('log.noMilestones')}</Text>}
        />
      </Card>
    </>
  );
}
