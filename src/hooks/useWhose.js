import {useSenior} from '../context/SeniorProvider';
import {useWords} from '../context/WordsProvider';

/** A screen's subtitle, which for anyone but the senior starts with whose it is. */
export function useWhose() {
  const {t} = useWords();
  const {household, isOwn} = useSenior();
  return text =>
    [!isOwn && t('circle.showing', {name: household.profile.name}), text]
      .filter(Boolean)
      .join(' · ');
}
