import {useTranslation} from 'react-i18next';
import {momentText, timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

export default function SaveQuestion({
  question: {kind, facts},
  onAnswer,
  onClose,
}) {
  const {t} = useTranslation();
  const {zone, now} = useSenior();
  const when = at => at && momentText(at, zone, now);
  const {name, no, from, context, last, dropped, next, later, sooner} = facts;
  const values = {
    ...{name, no, from},
    context: dropped && !next ? 'last' : context,
    time: dropped && timeText(dropped.dueAt, zone),
    when: when(last?.report.at ?? next?.dueAt),
  };
  const startButton = ({dueAt}, tone) => (
    <Button
      tone={tone}
      label={t('editor.start.action', {when: when(dueAt)})}
      onPress={() => onAnswer({firstDoseAt: dueAt, dropped: true})}
    />
  );
  return (
    <Sheet
      title={t(`editor.${kind}.title`, values)}
      closeLabel={t('common.cancel')}
      onClose={onClose}>
      <Text>{t(`editor.${kind}.text`, values)}</Text>
      {later && startButton(later)}
      {sooner ? (
        startButton(sooner, 'warn')
      ) : (
        <Button label={t(`editor.${kind}.action`)} onPress={onAnswer} />
      )}
    </Sheet>
  );
}
