import {newUser} from '../../../domain/input/people';
import {useRuntime} from '../../context/RuntimeProvider';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';
import Field from '../form/Field';
import Submit from '../form/Submit';
import Sheet from '../ui/Sheet';

const schema = newUser.pick({displayName: true});

export default function NameSheet({user: {displayName, role}, onClose}) {
  const {t} = useWords();
  const {choosePreferences} = useRuntime();
  const entry = useEntry(schema, {displayName}, changes =>
    choosePreferences(changes).then(onClose),
  );
  return (
    <Sheet
      title={t('settings.rename')}
      closeLabel={t('common.cancel')}
      onClose={onClose}>
      <Field
        form={entry.form}
        name="displayName"
        label={t('role.name')}
        hint={role === 'caretaker' && t('settings.renameReviewed')}
        autoComplete="name"
        onSubmitEditing={entry.submit}
      />
      <Submit entry={entry} label={t('common.save')} />
    </Sheet>
  );
}
