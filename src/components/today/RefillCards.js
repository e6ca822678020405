import {useTranslation} from 'react-i18next';
import {stockNeed} from '../../../domain/medicines/forecast';
import {asItStands} from '../../../domain/medicines/prescriptions';
import {useSenior} from '../../context/SeniorProvider';
import {stockText} from '../../utils/medicineText';
import RefillButton from '../medicines/RefillButton';
import {ButtonRow} from '../ui/Button';
import Callout from '../ui/Callout';

export default function RefillCards() {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  return Object.values(household.medicines).map(stored => {
    const need = stockNeed(household, stored, now);
    const medicine = asItStands(stored, now);
    const {name, compartment: no} = medicine;
    return (
      need && (
        <Callout
          key={medicine.id}
          testID="refill-reminder"
          icon="pill-multiple"
          tone={medicine.stock === 0 ? 'bad' : 'warn'}
          title={t(`today.need.${need}`, {
            name,
            no,
            context: no ? 'boxed' : undefined,
          })}
          text={stockText(household, medicine, now)}>
          <ButtonRow>
            {need !== 'order' && (
              <RefillButton medicine={medicine} tone="plain" />
            )}
            {/order/i.test(need) && (
              <RefillButton medicine={medicine} kind="delivery" tone="plain" />
            )}
          </ButtonRow>
        </Callout>
      )
    );
  });
}
