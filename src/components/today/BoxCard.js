import {useTranslation} from 'react-i18next';
import {useSenior} from '../../context/SeniorProvider';
import BoxStatus from '../box/BoxStatus';
import Card from '../ui/Card';

export default function BoxCard() {
  const {t} = useTranslation();
  const {box} = useSenior().household;
  return (
    box && (
      <Card title={t('box.title')}>
        <BoxStatus />
      </Card>
    )
  );
}
