import {useTranslation} from 'react-i18next';
import {momentText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

/** What the editor must ask before it saves: when to start, or to empty a compartment. */
export default function SaveQuestion({
  question: {start, occupant, no},
  onAnswer,
  onClose,
}) {
  const {t} = useTranslation();
  const {zone, now} = useSenior();
  const when = at => ({when: momentText(at, zone, now)});
  const startButton = ({dueAt}, tone) => (
    <Button
      tone={tone}
      label={t('editor.start.option', when(dueAt))}
      onPress={() => onAnswer({firstDoseAt: dueAt})}
    />
  );
  const title = start ? t('editor.start.title') : t('editor.empty.title', {no});
  return (
    <Sheet title={title} closeLabel={t('common.cancel')} onClose={onClose}>
      {start ? (
        <>
          <Text>{t('editor.start.text', when(start.last.report.at))}</Text>
          {start.later && startButton(start.later)}
          {startButton(start.sooner, 'warn')}
        </>
      ) : (
        <>
          <Text>
            {t(
              occupant.compartment === no
                ? 'editor.empty.holds'
                : 'editor.empty.held',
              {no, name: occupant.name},
            )}
          </Text>
          <Button
            label={t('editor.empty.done')}
            onPress={() => onAnswer({emptied: true})}
          />
        </>
      )}
    </Sheet>
  );
}
