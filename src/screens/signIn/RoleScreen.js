import {useTranslation} from 'react-i18next';
import {ROLES, newUser} from '../../../domain/input/people';
import {ChoiceField} from '../../components/form/Choices';
import Field from '../../components/form/Field';
import Submit from '../../components/form/Submit';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useEntry} from '../../hooks/useEntry';
import {useSignIn} from '../../hooks/useSignIn';
import {phoneZone} from '../../services/device/locale';

export default function RoleScreen({route}) {
  const {t} = useTranslation();
  const {signIn} = useSignIn();
  const blank = {role: null, displayName: '', timezone: phoneZone()};
  const entry = useEntry(newUser, blank, person =>
    signIn({...route.params, ...person}),
  );
  return (
    <Screen title={t('role.title')} subtitle={t('role.subtitle')}>
      <Card>
        <ChoiceField
          form={entry.form}
          name="role"
          stacked
          label={t('role.question')}
          options={ROLES.map(value => ({value, label: t(`role.${value}`)}))}
        />
        <Field
          form={entry.form}
          name="displayName"
          label={t('role.name')}
          autoComplete="name"
          onSubmitEditing={entry.submit}
        />
        <Submit entry={entry} label={t('role.submit')} />
      </Card>
    </Screen>
  );
}
