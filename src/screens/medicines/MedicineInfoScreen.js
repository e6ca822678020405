import {prescriptionInForce} from '../../../domain/medicines/prescriptions';
import {nameText} from '../../../domain/wording/amounts';
import Callout from '../../components/ui/Callout';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useServerData} from '../../hooks/useServer';

export default function MedicineInfoScreen({route}) {
  const {t} = useWords();
  const {household, now} = useSenior();
  const medicine = household.medicines[route.params.id];
  const name = medicine ? nameText(prescriptionInForce(medicine, now)) : '';
  const {data, isLoading} = useServerData([
    'medicineInfo',
    {name, rxcui: medicine?.rxcui ?? undefined},
  ]);
  return (
    <Screen title={name} subtitle={t('info.subtitle')}>
      {isLoading ? (
        <Text>{t('common.loading')}</Text>
      ) : (
        <Card title={data?.name ?? t('info.unavailable')}>
          <Text>{data?.summary ?? t('info.ask')}</Text>
        </Card>
      )}
      {data && (
        <Callout tone="info" icon="information" text={t('info.general')} />
      )}
    </Screen>
  );
}
