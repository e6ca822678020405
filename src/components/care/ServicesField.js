import {SERVICES} from '../../../domain/input/care';
import {useWords} from '../../context/WordsProvider';
import {ChoiceField} from '../form/Choices';

export default function ServicesField(props) {
  const {t} = useWords();
  const options = SERVICES.map(value => ({
    value,
    label: t(`service.${value}`),
  }));
  return <ChoiceField name="services" several options={options} {...props} />;
}
