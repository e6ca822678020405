import {useState} from 'react';
import {codeEntry} from '../../../domain/input/people';
import CodeField from '../../components/form/CodeField';
import Submit from '../../components/form/Submit';
import Button from '../../components/ui/Button';
import Callout from '../../components/ui/Callout';
import Screen from '../../components/ui/Screen';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';
import {useSignIn} from '../../hooks/useSignIn';

export default function CodeScreen({navigation, route}) {
  const {t} = useWords();
  // `person` is what a new user had already said when their first code ran out.
  const {contact, codesInTerminal, person} = route.params;
  const {requestCode, signIn} = useSignIn();
  const [isResent, setResent] = useState(false);
  const entry = useEntry(codeEntry, {code: ''}, ({code}) =>
    signIn({contact, code, ...person}).catch(error => {
      if (error.code !== 'profileNeeded') throw error;
      navigation.navigate('Role', {contact, code});
    }),
  );
  const resend = async () => {
    await requestCode(contact);
    entry.form.reset();
    setResent(true);
  };
  return (
    <Screen
      title={t('code.title')}
      subtitle={t(isResent ? 'code.resent' : 'code.sent', {contact})}>
      {codesInTerminal && (
        <Callout tone="info" icon="console" text={t('code.inTerminal')} />
      )}
      <CodeField entry={entry} label={t('code.label')} />
      <Submit entry={entry} label={t('code.submit')} />
      <Button
        tone="info"
        label={t('code.resend')}
        onPress={() => entry.attempt(resend)}
      />
    </Screen>
  );
}
