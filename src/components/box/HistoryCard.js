import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {historyLine} from '../../utils/openingText';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

const MOST_SHOWN = 12;
const WORRYING = ['again', 'wrong', 'extra', 'unheard'];

export default function HistoryCard() {
  const {t} = useWords();
  const {household, now} = useSenior();
  const openings = Object.values(household.openings)

    .sort((a, b) => b.at - a.at)
    .slice(0, MOST_SHOWN);
  return (
    household.box && (
      <Card title={t('box.history')} testID="box-history">
        {openings.length === 0 && <Text muted>{t('box.noHistory')}</Text>}
        {openings.map(opening => {
          const look = WORRYING.includes(opening.verdict)
            ? {icon: 'alert', tone: 'warn'}
            : {icon: 'archive-arrow-up'};
          return (
            <Row
              key={opening.id}
              {...look}
              {...historyLine(household, opening, now)}
            />
          );
        })}
      </Card>
    )
  );
}
