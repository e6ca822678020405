import {useTranslation} from 'react-i18next';
import {snoozesLeft} from '../../../domain/doses/reports';
import {stateOf, windowOf} from '../../../domain/doses/timeline';
import {useSenior} from '../../context/SeniorProvider';
import {useWrite} from '../../hooks/useWrite';
import Button, {ButtonRow} from '../ui/Button';
import Callout from '../ui/Callout';
import Text from '../ui/Text';

export default function DoseButtons({dose, children}) {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  const write = useWrite();
  const doseId = dose.id;
  const {opensAt, closesAt} = windowOf(household, dose);
  const timing = (now < opensAt && 'early') || (now >= closesAt && 'past');
  const isDue = stateOf(dose, now) === 'due';
  const hasSnoozes = snoozesLeft(dose) > 0;
  const report = state => write('reportDose', {doseId, state});
  return (
    <>
      {timing && <Callout text={t(`dose.caution.${timing}`)} />}
      <Button
        large={!timing}
        tone={timing ? 'warn' : undefined}
        label={t(`dose.action.${timing || 'taken'}`)}
        steady
        onPress={() => report('taken')}
      />
      {children}
      <ButtonRow>
        {isDue && hasSnoozes && (
          <Button
            grow
            tone="info"
            icon="alarm-snooze"
            label={t('dose.action.snooze')}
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
      {isDue && !hasSnoozes && <Text muted>{t('dose.noSnoozes')}</Text>}
    </>
  );
}
