import CaretakerCard from '../../components/care/CaretakerCard';
import Button from '../../components/ui/Button';
import Callout from '../../components/ui/Callout';
import Fetched from '../../components/ui/Fetched';
import Screen from '../../components/ui/Screen';
import {spanText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useServerList} from '../../hooks/useServer';

export default function ResultsScreen({navigation, route}) {
  const {t} = useWords();
  const {id, zone} = useSenior();
  const {search} = route.params;
  // The needs are for the caretaker who is asked, and stay out of the address.
  const {needs, ...wanted} = search;
  const query = useServerList(['caretakers', id, wanted], {gcTime: 0});
  const cardOf = caretaker => (
    <CaretakerCard key={caretaker.userId} caretaker={caretaker}>
      <Button
        label={t('search.view', caretaker)}
        onPress={() => navigation.navigate('Caretaker', {caretaker, search})}
      />
    </CaretakerCard>
  );
  return (
    <Screen
      title={t('search.results')}
      subtitle={zone && spanText(search, zone)}>
      <Fetched query={query} offline={t('search.offline')}>
        {caretakers =>
          caretakers.length > 0 ? (
            caretakers.map(cardOf)
          ) : (
            <Callout tone="info" icon="magnify" text={t('search.none')} />
          )
        }
      </Fetched>
    </Screen>
  );
}
