import {useState} from 'react';
import {stockNeed} from '../../../domain/medicines/forecast';
import {quantityText} from '../../../domain/wording/amounts';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {lockText, waitingText} from '../../utils/lidText';
import Row from '../ui/Row';
import Text from '../ui/Text';
import LidBadge from './LidBadge';
import LidSheet from './LidSheet';

export default function LidRow({view}) {
  const {t} = useWords();
  const {colors, isCramped} = useLook();
  const {household, now} = useSenior();
  const [isOpen, setOpen] = useState(false);
  const {no, medicine, leftover, waiting} = view;
  const needsCare =
    leftover || (medicine && stockNeed(household, medicine, now));
  const left =
    medicine &&
    medicine.stock !== null &&
    t('box.left', {amount: quantityText(medicine.stock)});
  const holds = leftover
    ? [t('box.leftover.row', {name: leftover.name})]
    : [medicine?.name ?? t('box.noMedicine'), left];
  return (
    <>
      <Row
        testID={`compartment-${no}`}
        lead={
          !isCramped && (
            <LidBadge
              no={no}
              tone={needsCare ? 'warn' : medicine ? 'info' : 'plain'}
            />
          )
        }
        title={[isCramped && t('box.lidNo', {no}), ...holds]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => setOpen(true)}>
        <Text variant="small" muted>
          {lockText(household, view, now)}
        </Text>
        {waiting.length > 0 && (
          <Text variant="label" color={colors.warn.ink}>
            {waitingText(view)}
          </Text>
        )}
      </Row>
      {isOpen && <LidSheet view={view} onClose={() => setOpen(false)} />}
    </>
  );
}
