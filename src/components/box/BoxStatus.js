import {useTranslation} from 'react-i18next';
import {momentText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useSignal} from '../../hooks/useSignal';
import Badge from '../ui/Badge';
import Text from '../ui/Text';

export default function BoxStatus() {
  const {t} = useTranslation();
  const {household, box, zone, now} = useSenior();
  const {pairing, isConnected, problem} = useSignal(box.state);
  const {battery, lastSyncAt, basic} = household.box;
  const explains = problem && !['outOfRange', 'dropped'].includes(problem);
  return (
    <>
      {isConnected ? (
        <Badge
          tone="good"
          icon="bluetooth-connect"
          label={t('box.connected')}
        />
      ) : (
        <>
          <Badge
            tone={pairing ? 'warn' : 'plain'}
            icon="bluetooth-off"
            label={t(pairing ? 'box.away' : 'box.remote')}
          />
          {explains && <Text>{t(`box.problem.${problem}`)}</Text>}
          <Text muted>
            {lastSyncAt
              ? t('box.lastHeard', {when: momentText(lastSyncAt, zone, now)})
              : t('box.neverHeard')}
          </Text>
          {basic && <Text muted>{t('box.basic.unheard')}</Text>}
        </>
      )}
      {battery !== null && <Text muted>{t('box.battery', {battery})}</Text>}
    </>
  );
}
