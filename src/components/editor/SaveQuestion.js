import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {saveQuestionText} from '../../utils/saveQuestionText';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

export default function SaveQuestion({question, onAnswer, onClose}) {
  const {t} = useWords();
  const {zone, now} = useSenior();
  const {title, text, choices} = saveQuestionText(question, zone, now);
  return (
    <Sheet title={title} closeLabel={t('common.cancel')} onClose={onClose}>
      <Text>{text}</Text>
      {choices.map(({label, tone, fields, settles}) => (
        <Button
          key={label}
          label={label}
          tone={tone}
          onPress={() => onAnswer(fields, settles)}
        />
      ))}
    </Sheet>
  );
}
