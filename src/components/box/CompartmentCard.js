import {useTranslation} from 'react-i18next';
import {ringsByItself} from '../../../domain/box/view';
import {nameText} from '../../../domain/wording/amounts';
import {useSenior} from '../../context/SeniorProvider';
import {useSignal} from '../../hooks/useSignal';
import {useWrite} from '../../hooks/useWrite';
import {stockText} from '../../utils/medicineText';
import RefillButton from '../medicines/RefillButton';
import Badge from '../ui/Badge';
import Button, {ButtonRow} from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import LockButton from './LockButton';

export const LOCK_LOOKS = {
  locked: {tone: 'info', icon: 'lock'},
  unlocked: {tone: 'plain', icon: 'lock-open-variant-outline'},
  released: {tone: 'good', icon: 'lock-open-check'},
  refilling: {tone: 'good', icon: 'lock-open-check'},
  flat: {tone: 'bad', icon: 'lock-open-alert'},
  unknown: {tone: 'warn', icon: 'lock-question'},
};

export default function CompartmentCard({view}) {
  const {t} = useTranslation();
  const {household, box, now} = useSenior();
  const {isConnected, pairing} = useSignal(box.state);
  const write = useWrite();
  const {no, medicine, lock, waiting} = view;
  const needsPhone =
    medicine &&
    !waiting.includes('plan') &&
    !ringsByItself(household, medicine);
  return (
    <Card title={t('box.compartment', {no})} testID={`compartment-${no}`}>
      <Badge {...LOCK_LOOKS[lock]} label={t(`box.lock.${lock}`)} />
      <Text variant={medicine ? 'strong' : 'body'} muted={!medicine}>
        {medicine ? nameText(medicine) : t('box.noMedicine')}
      </Text>
      {medicine && <Text muted>{stockText(household, medicine, now)}</Text>}
      {needsPhone && <Text>{t('box.basic.needsPhone')}</Text>}
      <ButtonRow>
        <LockButton view={view} />
        <Button
          grow
          tone="info"
          icon="bell-ring"
          label={t('box.testAlert')}
          aria-label={t('box.testAlertNo', {no})}
          onPress={() => write('requestAlert', {no})}
        />
        {medicine && <RefillButton medicine={medicine} />}
      </ButtonRow>
      {waiting.length > 0 && (
        <Badge
          tone="warn"
          icon="timer-sand"
          label={t('box.waiting.label', {
            list: waiting.map(what => t(`box.waiting.${what}`)).join(', '),
          })}
        />
      )}
      {waiting.length > 0 && pairing && !isConnected && (
        <Text role="status">{t('box.away')}</Text>
      )}
    </Card>
  );
}
