import {useTranslation} from 'react-i18next';
import {newestFirst} from '../../../domain/health/log';
import {useSenior} from '../../context/SeniorProvider';
import {ReadingRow} from '../health/EntryRow';
import Card from '../ui/Card';

export default function LatestReadingCard() {
  const {t} = useTranslation();
  const [latest] = newestFirst(useSenior().household.readings);
  return (
    latest && (
      <Card title={t('log.latest')} testID="latest-reading">
        <ReadingRow reading={latest} />
      </Card>
    )
  );
}
