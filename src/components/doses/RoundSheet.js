import {useState} from 'react';
import {lookUpDose} from '../../../domain/doses/timeline';
import {nameText} from '../../../domain/wording/amounts';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useNewsAt} from '../../hooks/useNewsAt';
import DoseDetails from '../today/DoseDetails';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import DoseRow from './DoseRow';

/** Some doses, each of which opens with its actions. A single one opens at once. */
export default function RoundSheet({title, doses: given, onClose}) {
  const {t} = useWords();
  const {household} = useSenior();
  const newsAt = useNewsAt();
  const [chosenId, setChosenId] = useState(null);
  const doses = given.flatMap(({id}) => lookUpDose(household, id) ?? []);
  const chosen =
    given.length === 1 ? doses[0] : doses.find(({id}) => id === chosenId);
  if (doses.length === 0) return null;
  return (
    <Sheet title={chosen ? nameText(chosen) : title} onClose={onClose}>
      {chosen ? (
        <DoseDetails dose={chosen} newsAt={newsAt} />
      ) : (
        doses.map(dose => (
          <DoseRow
            key={dose.id}
            dose={dose}
            newsAt={newsAt}
            onPress={() => setChosenId(dose.id)}
          />
        ))
      )}
      {chosen && given.length > 1 && (
        <Button
          tone="info"
          icon="arrow-left"
          label={t('round.others')}
          onPress={() => setChosenId(null)}
        />
      )}
    </Sheet>
  );
}
