import AccountCard from '../../components/settings/AccountCard';
import DeleteAccountButton from '../../components/settings/DeleteAccountButton';
import DisplayCard from '../../components/settings/DisplayCard';
import LocationCard from '../../components/settings/LocationCard';
import RemindersCard from '../../components/settings/RemindersCard';
import SignOutButton from '../../components/settings/SignOutButton';
import Screen from '../../components/ui/Screen';
import {useWords} from '../../context/WordsProvider';

export default function SettingsScreen() {
  const {t} = useWords();
  return (
    <Screen title={t('tab.Settings')} subtitle={t('settings.subtitle')}>
      <DisplayCard />
      <RemindersCard />
      <LocationCard />
      <AccountCard />
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
}
