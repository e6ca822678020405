import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ROLES, newUser} from '../../../domain/input/people';
import {ChoiceField} from '../../components/form/Choices';
import Field from '../../components/form/Field';
import Submit from '../../components/form/Submit';
import Button from '../../components/ui/Button';
import Callout from '../../components/ui/Callout';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useEntry} from '../../hooks/useEntry';
import {useSignIn} from '../../hooks/useSignIn';
import {phoneZone} from '../../services/device/locale';

export default function RoleScreen({navigation, route}) {
  const {t} = useTranslation();
  const {requestCode, signIn} = useSignIn();
  const [refused, setRefused] = useState(null);
  const start = person =>
    signIn({...route.params, ...person}).catch(error => {
      if (error.field !== 'code') throw error;
      setRefused(person);
    });
  const blank = {role: null, displayName: '', timezone: phoneZone()};
  const entry = useEntry(newUser, blank, start);
  const {form, attempt} = entry;
  const role = useWatch({control: form.control, name: 'role'});
  const join = () =>
    form.handleSubmit(person =>
      attempt(() => start({...person, joins: true})),
    )();
  const resend = async () =>
    navigation.push('Code', {
      ...(await requestCode(route.params.contact)),
      person: refused,
    });
  return (
    <Screen title={t('role.title')} subtitle={t('role.subtitle')}>
      <Card>
        <ChoiceField
          form={form}
          name="role"
          stacked
          label={t('role.question')}
          options={ROLES.map(value => ({value, label: t(`role.${value}`)}))}
        />
        <Field
          form={form}
          name="displayName"
          label={t('role.name')}
          autoComplete="name"
          onSubmitEditing={entry.submit}
        />
        {refused && (
          <Callout text={t('role.codeExpired')}>
            <Button label={t('code.resend')} onPress={() => attempt(resend)} />
          </Callout>
        )}
        <Submit entry={entry} label={t('role.submit')} />
        {role !== 'caretaker' && (
          <>
            <Text>{t('role.invited')}</Text>
            <Button
              tone="info"
              icon="key"
              label={t('circle.join')}
              onPress={join}
            />
          </>
        )}
      </Card>
    </Screen>
  );
}
