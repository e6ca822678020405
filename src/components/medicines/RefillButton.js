import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSenior} from '../../context/SeniorProvider';

import {useWords} from '../../context/WordsProvider';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import StockForm from './StockForm';

/** A medicine in the box gets the guided refill; any other, or a delivery, a count. */
export default function RefillButton({
  medicine,
  kind = 'refill',
  tone = 'info',
}) {
  const {t} = useWords();
  const {box} = useSenior().household;
  const {navigate} = useNavigation();
  const [isAdding, setAdding] = useState(false);
  const no = kind === 'refill' && box && medicine.compartment;
  const title = t(`refill.${kind}.named`, {name: medicine.name});
  return (
    <>
      <Button
        grow
        tone={tone}
        icon={kind === 'refill' ? 'pill-multiple' : 'truck-delivery'}
        label={t(`refill.${kind}.label`)}
        aria-label={title}
        steady
        onPress={() =>
          no
            ? navigate('Handling', {
                purpose: 'fill',
                lids: [no],
                isConfirmed: true,
              })
            : setAdding(true)
        }
      />
      {isAdding && (
        <Sheet
          title={title}
          closeLabel={t('common.cancel')}
          onClose={() => setAdding(false)}>
          <StockForm
            medicine={medicine}
            kind={kind}
            onDone={() => setAdding(false)}
          />
        </Sheet>
      )}
    </>
  );
}
