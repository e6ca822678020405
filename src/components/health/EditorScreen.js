import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import ConflictSheet from '../form/ConflictSheet';
import LeaveGuard from '../form/LeaveGuard';
import Submit from '../form/Submit';
import Card from '../ui/Card';
import ConfirmButton from '../ui/Confirm';
import Screen from '../ui/Screen';

/** The frame around a useLogEditor form. */
export default function EditorScreen({
  what,
  editor: {entry, form, isSaved, edited, leave, remove},
  children,
}) {
  const {t} = useWords();
  const {profile} = useSenior().household;
  return (
    <Screen
      title={t(`log.${remove ? 'edit' : 'add'}${what}`)}
      subtitle={t('circle.showing', profile)}>
      <Card>{children}</Card>
      <Submit entry={entry} isLong label={t('common.save')} />
      {remove && (
        <ConfirmButton
          icon="delete"
          label={t('log.remove.label')}
          title={t('log.remove.title')}
          text={t('log.remove.text')}
          action={t('log.remove.action')}
          onConfirm={remove}
        />
      )}
      <ConflictSheet edited={edited} onSave={entry.submit} onLeave={leave} />
      <LeaveGuard form={form} isSaved={isSaved} />
    </Screen>
  );
}
