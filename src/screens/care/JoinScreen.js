import {useTranslation} from 'react-i18next';
import {invitationEntry} from '../../../domain/input/people';
import Field from '../../components/form/Field';
import Submit from '../../components/form/Submit';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import {useRuntime} from '../../context/RuntimeProvider';
import {useEntry} from '../../hooks/useEntry';

export default function JoinScreen({navigation}) {
  const {t} = useTranslation();
  const {phone} = useRuntime();
  const entry = useEntry(invitationEntry, {code: ''}, async ({code}) => {
    await phone.join(code);
    navigation.popTo('Tabs', {screen: 'Today'});
  });
  return (
    <Screen title={t('circle.join')} subtitle={t('circle.joinHint')}>
      <Card>
        <Field
          form={entry.form}
          name="code"
          label={t('circle.invitation.title')}
          variant="heading"
          autoCapitalize="characters"
          autoFocus
          onSubmitEditing={entry.submit}
        />
        <Submit entry={entry} label={t('circle.joinSubmit')} />
      </Card>
    </Screen>
  );
}
