import {useTranslation} from 'react-i18next';
import {useSenior} from '../context/SeniorProvider';

/** A screen's subtitle, which for anyone but the senior starts with whose it is. */
export function useWhose() {
  const {t} = useTranslation();
  const {household, isOwn} = useSenior();
  return text =>
    [!isOwn && t('circle.showing', {name: household.profile.name}), text]
      .filter(Boolean)
      .join(' · ');
}
