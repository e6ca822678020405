import {useNavigation} from '@react-navigation/native';
import {momentText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useAccount} from '../../hooks/useAccount';
import {capitalised} from '../../utils/doseText';
import {flagBadge, valueText} from '../../utils/readingText';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** A line of the log, with its author. One's own leads to its editor. */
export default function EntryRow({entry, editor, children, ...row}) {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {user} = useAccount();
  const {household, zone, now} = useSenior();
  const name =
    household.members[entry.authorId]?.displayName ?? entry.authorName;
  const when = capitalised(momentText(entry.at, zone, now));
  return (
    <Row
      detail={t('log.by', {when, name})}
      onPress={
        entry.authorId === user?.id
          ? () => navigate(editor, {entry})
          : undefined
      }
      {...row}>
      {children}
      {entry.note !== '' && <Text>{entry.note}</Text>}
    </Row>
  );
}

export function ReadingRow({reading}) {
  const {t} = useWords();
  const flag = flagBadge(reading);
  return (
    <EntryRow
      entry={reading}
      editor="ReadingEditor"
      title={`${t(`reading.${reading.type}`)} ${valueText(reading)}`}>
      {flag && <Badge {...flag} />}
    </EntryRow>
  );
}
