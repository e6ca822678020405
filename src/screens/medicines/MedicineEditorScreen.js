import {useState} from 'react';
import MedicineForm from '../../components/editor/MedicineForm';
import Callout from '../../components/ui/Callout';
import Screen from '../../components/ui/Screen';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';

export default function MedicineEditorScreen({route}) {
  const {t} = useWords();
  const {profile} = useSenior().household;
  const [saved, setSaved] = useState([]);
  const id = route.params?.id;
  return (
    // Each further medicine gets a fresh form, from the top.
    <Screen
      key={saved.length}
      title={t(id ? 'editor.editTitle' : 'medicine.add')}
      subtitle={t('circle.showing', profile)}>
      {saved.length > 0 && (
        <Callout
          tone="good"
          icon="check-circle"
          text={t('editor.saved', {name: saved.at(-1)})}
        />
      )}
      <MedicineForm id={id} onAddAnother={name => setSaved([...saved, name])} />
    </Screen>
  );
}
