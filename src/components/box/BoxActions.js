import {useNavigation} from '@react-navigation/native';
import {compartmentView} from '../../../domain/box/view';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useSignal} from '../../hooks/useSignal';
import {useWrite} from '../../hooks/useWrite';
import PracticeBoxButton from '../practice/PracticeBoxButton';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import ConfirmButton from '../ui/Confirm';

export default function BoxActions() {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {household, box: agent, now} = useSenior();
  const {pairing} = useSignal(agent.state);
  const write = useWrite();
  const {box} = household;
  const hasNewer = box?.compartments.some(
    ({no}) => compartmentView(household, no, now).newerOnBox,
  );
  return (
    <>
      {!box && (
        <Button
          icon="bluetooth"
          label={t('pairing.title')}
          onPress={() => navigate('Pairing')}
        />
      )}
      {box && !pairing && (
        <Button
          tone="info"
          icon="bluetooth"
          label={t('box.pairThisPhone')}
          onPress={() => navigate('Pairing')}
        />
      )}

      {box?.basic && (
        <Callout
          tone="info"
          icon="information"
          title={t('box.basic.title')}
          text={t('box.basic.text')}
        />
      )}
      {hasNewer && (
        <Callout text={t('box.newer.text')}>
          <Button
            tone="plain"
            label={t('box.newer.resend')}
            steady
            onPress={() => write('resendToBox')}
          />
        </Callout>
      )}
      {pairing?.via === 'practice' && <PracticeBoxButton />}
    </>
  );
}

export function ForgetButton() {
  const {t} = useWords();
  const {household, box: agent} = useSenior();
  const {isConnected} = useSignal(agent.state);
  const write = useWrite();
  return (
    <ConfirmButton
      icon="link-off"
      label={t('box.forget.label')}
      title={t('box.forget.title')}
      text={t(isConnected ? 'box.forget.near' : 'box.forget.away')}
      action={t('box.forget.action')}
      onConfirm={() => write('forgetBox', {serial: household.box.id})}
    />
  );
}
