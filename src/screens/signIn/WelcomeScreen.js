import * as z from 'zod';
import {text} from '../../../domain/input/fields';
import BoxPicture from '../../components/box/BoxPicture';
import Field from '../../components/form/Field';
import Submit from '../../components/form/Submit';
import WarningCards from '../../components/today/WarningCards';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';
import {useSignIn} from '../../hooks/useSignIn';

const schema = z.object({contact: text(254, {required: true})});

export default function WelcomeScreen({navigation}) {
  const {t} = useWords();
  const {requestCode} = useSignIn();
  const entry = useEntry(schema, {contact: ''}, async ({contact}) =>
    navigation.navigate('Code', await requestCode(contact)),
  );
  return (
    <Screen title={t('welcome.title')} subtitle={t('welcome.subtitle')}>
      <WarningCards />
      <BoxPicture
        label={t('welcome.picture')}
        cellOf={no => ({
          isLit: no === 3,
          icon: no === 3 ? 'bell-ring' : 'lock',
        })}
      />
      <Card title={t('welcome.signIn')}>
        <Field
          form={entry.form}
          name="contact"
          label={t('welcome.contact')}
          hint={t('welcome.contactHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          onSubmitEditing={entry.submit}
        />
        <Submit entry={entry} label={t('welcome.send')} />
      </Card>
    </Screen>
  );
}
