import {useTranslation} from 'react-i18next';
import {SENIOR} from '../../../domain/notices';
import {useSenior} from '../../context/SeniorProvider';
import {useAccount} from '../../hooks/useAccount';
import Choices from '../form/Choices';
import Text from '../ui/Text';

export default function SeniorSwitcher() {
  const {t} = useTranslation();
  const {seniors, user, remember} = useAccount();
  const {id, household} = useSenior();
  if (seniors.length < 2) {
    const isOwn =
      !household.profile || SENIOR(household.members[user?.id] ?? {});
    return (
      !isOwn && (
        <Text variant="strong">{t('circle.showing', household.profile)}</Text>
      )
    );
  }
  return (
    <Choices
      label={t('circle.switcher')}
      value={id}
      onChange={chosenId => remember({chosenId})}
      options={seniors.map(senior => ({
        value: senior.id,
        label: senior.copy.household.profile?.name ?? t('common.loading'),
      }))}
    />
  );
}
