import {useTranslation} from 'react-i18next';
import {isLow} from '../../../domain/medicines/stock';
import {useSenior} from '../../context/SeniorProvider';
import {stockText} from '../../utils/medicineText';
import RefillButton from '../medicines/RefillButton';
import Callout from '../ui/Callout';

export default function RefillCards() {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  return Object.values(household.medicines)
    .filter(isLow)
    .map(medicine => (
      <Callout
        key={medicine.id}
        testID="refill-reminder"
        icon="pill-multiple"
        tone={medicine.stock === 0 ? 'bad' : 'warn'}
        title={t('today.refill', medicine)}
        text={stockText(household, medicine, now)}>
        <RefillButton medicine={medicine} tone="plain" />
      </Callout>
    ));
}
