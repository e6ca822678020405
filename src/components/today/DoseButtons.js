import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {needsItsTime} from '../../../domain/doses/reports';
import {
  isSnoozed,
  snoozeEnd,
  snoozeRefusal,
} from '../../../domain/doses/snoozing';
import {stateOf, windowOf} from '../../../domain/doses/timeline';
import {MINUTE} from '../../../domain/time';
import {useSenior} from '../../context/SeniorProvider';
import {useWrite} from '../../hooks/useWrite';
import WhenTaken from '../doses/WhenTaken';
import Button, {ButtonRow} from '../ui/Button';
import Callout from '../ui/Callout';
import Text from '../ui/Text';

export default function DoseButtons({dose, children}) {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  const write = useWrite();
  const [isAskingWhen, setAskingWhen] = useState(false);
  const doseId = dose.id;
  const {opensAt, closesAt} = windowOf(household, dose);
  const timing = (now < opensAt && 'early') || (now >= closesAt && 'past');
  const isRinging = stateOf(dose, now) === 'due' && !isSnoozed(dose, now);
  const noSnooze = isRinging && snoozeRefusal(dose, now);
  const report = state => write('reportDose', {doseId, state, shown: dose});
  if (isAskingWhen) return <WhenTaken dose={dose} />;
  return (
    <>
      {timing && <Callout text={t(`dose.caution.${timing}`)} />}
      <Button
        large={!timing}
        tone={timing ? 'warn' : undefined}
        label={t(`dose.action.${timing || 'taken'}`)}
        steady
        onPress={() =>
          needsItsTime(household, dose, now)
            ? setAskingWhen(true)
            : report('taken')
        }
      />
      {children}
      <ButtonRow>
        {isRinging && !noSnooze && (
          <Button
            grow
            tone="info"
            icon="alarm-snooze"
            label={t('dose.action.snoozeFor', {
              minutes: Math.ceil((snoozeEnd(dose, now) - now) / MINUTE),
            })}
            steady
            onPress={() => write('snoozeDose', {doseId})}
          />
        )}
        <Button
          grow
          tone="plain"
          icon="minus-circle-outline"
          label={t('dose.action.skip')}
          steady
          onPress={() => report('skipped')}
        />
      </ButtonRow>
      {noSnooze && <Text muted>{noSnooze.message}</Text>}
    </>
  );
}
