import {useNavigation} from '@react-navigation/native';
import {openPauses} from '../../../domain/doses/pauses';
import {latestOf} from '../../../domain/medicines/prescriptions';
import {momentText} from '../../../domain/wording/clock';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useWrite} from '../../hooks/useWrite';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import ConfirmButton from '../ui/Confirm';

export default function PauseCards() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {now: clock} = useRuntime();
  const {household, zone, now, manages} = useSenior();
  const write = useWrite();
  return openPauses(household, now).map(
    ({id: pauseId, medicineId, from, until, version}) => {
      const medicine = household.medicines[medicineId];
      const stage = from > now ? 'coming' : 'running';
      const values = {
        name: medicine && latestOf(medicine).name,
        context: medicine && 'named',
        from: momentText(from, zone, now),
        until: momentText(until, zone, now),
      };
      return (
        <Callout
          key={pauseId}
          testID="pause"
          tone="info"
          icon="pause-circle"
          title={t(`pauses.${stage}.title`, values)}
          text={t(`pauses.${stage}.text`, values)}>
          {manages && (
            <>
              <Button
                tone="plain"
                label={t('pauses.moveEnd')}
                onPress={() => navigate('Pause', {pauseId})}
              />
              <ConfirmButton
                tone="plain"
                label={t(`pauses.${stage}.end`)}
                title={t('pauses.end.title')}
                text={t('pauses.end.text')}
                action={t('pauses.end.action')}
                onConfirm={() =>
                  write('movePauseEnd', {pauseId, version, until: clock()})
                }
              />
            </>
          )}
        </Callout>
      );
    },
  );
}
