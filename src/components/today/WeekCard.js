import {useTranslation} from 'react-i18next';
import {lastSevenDays} from '../../../domain/doses/today';
import {useSenior} from '../../context/SeniorProvider';
import {DOSE_LOOKS} from '../../utils/doseText';
import Card from '../ui/Card';
import Figures from '../ui/Figures';

export default function WeekCard() {
  const {t} = useTranslation();
  const {household, now} = useSenior();
  const figures = Object.entries(lastSevenDays(household, now)).map(
    ([outcome, value]) => ({
      value,
      label: t(`today.week.${outcome}`),
      tone: value > 0 ? DOSE_LOOKS[outcome].tone : 'plain',
    }),
  );
  return (
    figures.some(({value}) => value > 0) && (
      <Card title={t('today.week.title')} testID="week">
        <Figures figures={figures} />
      </Card>
    )
  );
}
