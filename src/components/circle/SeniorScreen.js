import {useTranslation} from 'react-i18next';
import {useSenior} from '../../context/SeniorProvider';
import {useAccount} from '../../hooks/useAccount';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import Screen from '../ui/Screen';
import NobodyYet from './NobodyYet';
import SeniorSwitcher from './SeniorSwitcher';

/** A tab about one senior. With no senior yet, it says how to get one. */
export default function SeniorScreen({children, ...heading}) {
  const {t} = useTranslation();
  const {leftCircleOf: name, remember} = useAccount();
  const {profile} = useSenior().household;
  return (
    <Screen isRoot header={<SeniorSwitcher />} {...heading}>
      {name && (
        <Callout tone="info" icon="account-off" text={t('circle.left', {name})}>
          <Button
            tone="info"
            label={t('common.ok')}
            onPress={() => remember({leftCircleOf: null})}
          />
        </Callout>
      )}
      {profile ? children : <NobodyYet />}
    </Screen>
  );
}
