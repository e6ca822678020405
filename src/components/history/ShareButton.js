import {useState} from 'react';
import {localDay} from '../../../domain/time';
import {useShowProblem} from '../../context/ProblemProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useNewsAt} from '../../hooks/useNewsAt';
import {sharePage} from '../../services/device/sharePage';
import {DAYS_FOR_DOCTOR, doctorPage} from '../../utils/doctorPage';
import {pastDoses} from '../../utils/pastDoses';
import Button from '../ui/Button';

export default function ShareButton() {
  const {t} = useWords();
  const {account} = useRuntime().phone;
  const {id, household, zone, now} = useSenior();
  const newsAt = useNewsAt();
  const showProblem = useShowProblem();
  const [isBusy, setBusy] = useState(false);

  async function share() {
    const today = localDay(now, zone);
    const {range, merge} = pastDoses(
      household,
      today - DAYS_FOR_DOCTOR + 1,
      today,
      now,
    );
    // A waiting room may have no signal, and the page then says what it lacks.
    const older = await account.call('allDoses', id, range).catch(error => {
      if (!error.isAxiosError) throw error;
    });
    await sharePage(
      doctorPage(household, merge(older?.items), now, {
        isOffline: !older,
        newsAt,
      }),
      t('history.share'),
    );
  }

  return (
    <Button
      tone="info"
      icon="share-variant"
      busy={isBusy}
      label={t('history.share')}
      onPress={() => {
        setBusy(true);
        share()
          .catch(showProblem)
          .finally(() => setBusy(false));
      }}
    />
  );
}
