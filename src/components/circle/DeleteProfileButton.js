import {hasOwnAccount} from '../../../domain/circle';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useCircleChange} from '../../hooks/useCircleChange';
import ConfirmButton from '../ui/Confirm';

export default function DeleteProfileButton() {
  const {t} = useWords();
  const {household, manages} = useSenior();
  const change = useCircleChange('removeSenior');
  if (!manages || hasOwnAccount(household)) return null;
  const {profile, box} = household;
  const warning = box ? ` ${t('profile.remove.box')}` : '';
  return (
    <ConfirmButton
      icon="delete-forever"
      label={t('profile.remove.label', profile)}
      title={t('profile.remove.title', profile)}
      text={t('profile.remove.text') + warning}
      action={t('settings.remove.action')}
      {...change}
    />
  );
}
