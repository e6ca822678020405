import {useTranslation} from 'react-i18next';
import {SERVICES} from '../../../domain/input/care';
import {ChoiceField} from '../form/Choices';

export default function ServicesField(props) {
  const {t} = useTranslation();
  const options = SERVICES.map(value => ({
    value,
    label: t(`service.${value}`),
  }));
  return <ChoiceField name="services" several options={options} {...props} />;
}
