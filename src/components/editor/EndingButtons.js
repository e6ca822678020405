import {
  isCurrent,
  plannedChange,
  prescriptionInForce,
} from '../../../domain/medicines/prescriptions';
import {labelFieldsOf} from '../../../domain/medicines/revising';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import ConfirmButton from '../ui/Confirm';

/** Ways to end a medicine, or a change that is planned for it. */
export default function EndingButtons({editor: {opened, change, remove}}) {
  const {t} = useWords();
  const {now} = useSenior();
  const inForce = prescriptionInForce(opened, now);
  const {name, compartment: no} = inForce;
  const button = (key, icon, onConfirm) => (
    <ConfirmButton
      icon={icon}
      label={t(`editor.${key}.label`)}
      title={t(`editor.${key}.title`, {name})}
      text={t(`editor.${key}.text`, {no, context: no ? 'boxed' : undefined})}
      action={t(`editor.${key}.action`)}
      onConfirm={onConfirm}
    />
  );
  return (
    <>
      {plannedChange(opened, now) &&
        button('callOff', 'calendar-remove', () =>
          change(labelFieldsOf(inForce)),
        )}
      {isCurrent(opened, now) &&
        button('stop', 'stop-circle', () => change({active: false}))}
      {opened.recordedDoses === 0 && button('remove', 'delete', remove)}
    </>
  );
}
