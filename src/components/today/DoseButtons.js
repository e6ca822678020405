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
  const isDue = stateOf(dose, now) === 'due';
  const isWaiting = isSnoozed(dose, now);
  const noSnooze = isDue && !isWaiting && snoozeRefusal(dose, now);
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
        {isDue && !noSnooze && (
          <Button
            grow
            tone="info"
            icon="alarm-snooze"
            disabled={isWaiting}
            label={t(
              isWaiting ? 'dose.action.snoozed' : 'dose.action.snoozeFor',
              {
                minutes: Math.ceil((snoozeEnd(dose, now) - now) / MINUTE),
              },
            )}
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
