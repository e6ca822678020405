import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {statusOf} from '../../../domain/medicines/prescriptions';
import {nameText, sentenceText} from '../../../domain/wording/amounts';
import {dosingText, plannedText} from '../../../domain/wording/prescription';
import {useSenior} from '../../context/SeniorProvider';

import {useWords} from '../../context/WordsProvider';
import {stockText} from '../../utils/medicineText';
import ExtraDoseForm from '../doses/ExtraDoseForm';
import Button, {ButtonRow} from '../ui/Button';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';
import StockForm from './StockForm';

function Overview({medicine, onChoose, onClose}) {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {household, now} = useSenior();

  const {id, stock, instructions, asNeeded, compartment} = medicine;
  const isCurrent = statusOf(medicine, now) === 'current';
  const no = household.box && compartment;
  const leave = go => () => {
    onClose();
    go();
  };
  const open = (screen, params = {id}) => leave(() => navigate(screen, params));
  const action = (label, icon, onPress) => (
    <Button grow tone="info" icon={icon} label={t(label)} onPress={onPress} />
  );
  const planned = plannedText(medicine, now);
  return (
    <>
      <Text variant="strong">{dosingText(medicine, now)}</Text>
      {Boolean(instructions) && <Text>{sentenceText(instructions)}</Text>}
      {planned && <Text>{planned}</Text>}
      <Text muted>{stockText(household, medicine, now)}</Text>
      <Button
        icon="pencil"
        label={t(isCurrent ? 'medicine.edit' : 'medicine.restart')}
        onPress={open('MedicineEditor')}
      />
      <ButtonRow>
        {isCurrent &&
          (no || stock !== null) &&
          action(
            'refill.refill.label',
            'pill-multiple',
            no
              ? open('Handling', {
                  purpose: 'fill',
                  lids: [no],
                  isConfirmed: true,
                })
              : () => onChoose('refill'),
          )}
        {isCurrent &&
          stock !== null &&
          action('refill.delivery.label', 'truck-delivery', () =>
            onChoose('delivery'),
          )}
        {action(
          asNeeded ? 'extra.take' : 'extra.label',
          'plus-circle-outline',
          () => onChoose('extra'),
        )}
        {isCurrent &&
          !asNeeded &&
          action('pauses.one', 'pause', open('Pause', {medicineId: id}))}
        {action('info.button', 'information', open('MedicineInfo'))}
      </ButtonRow>
    </>
  );
}

/** One medicine, with all that can be done about it. */
export default function MedicineSheet({medicine, onClose}) {
  const [part, setPart] = useState('overview');
  return (
    <Sheet title={nameText(medicine)} onClose={onClose}>
      {part === 'overview' && (
        <Overview medicine={medicine} onChoose={setPart} onClose={onClose} />
      )}
      {part === 'extra' && (
        <ExtraDoseForm medicine={medicine} onDone={onClose} />
      )}
      {['refill', 'delivery'].includes(part) && (
        <StockForm
          medicine={medicine}
          kind={part}
          onDone={() => setPart('overview')}
        />
      )}
    </Sheet>
  );
}
