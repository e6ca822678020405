import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {ROLES, newUser} from '../../../domain/input/people';
import {ChoiceField} from '../../components/form/Choices';
import Field from '../../components/form/Field';
import Submit from '../../components/form/Submit';
import Button from '../../components/ui/Button';
import Callout from '../../components/ui/Callout';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';
import {useSignIn} from '../../hooks/useSignIn';
import {phoneZone} from '../../services/device/locale';

export default function RoleScreen({navigation, route}) {
  const {t} = useWords();
  const {requestCode, signIn} = useSignIn();
  // Set once the code has run out, with what was asked for then.
  const [expired, setExpired] = useState(null);
  const start = (person, joins) =>
    signIn({...route.params, ...person, joins}).catch(error => {
      if (error.field !== 'code') throw error;
      setExpired({joins});
    });
  const resend = async person =>
    navigation.push('Code', {
      ...(await requestCode(route.params.contact)),
      person: {...person, ...expired},
    });
  const blank = {role: null, displayName: '', timezone: phoneZone()};
  const entry = useEntry(newUser, blank, expired ? resend : start);
  const {form, attempt} = entry;
  const role = useWatch({control: form.control, name: 'role'});
  const join = () =>
    form.handleSubmit(person => attempt(() => start(person, true)))();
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
        {expired && <Callout text={t('role.codeExpired')} />}
        <Submit
          entry={entry}
          label={t(expired ? 'code.resend' : 'role.submit')}
        />
        {!expired && role !== 'caretaker' && (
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
