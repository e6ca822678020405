import {milestoneWith} from '../../../domain/input/health';
import Field from '../../components/form/Field';
import MomentField from '../../components/form/MomentField';
import EditorScreen from '../../components/health/EditorScreen';
import {useWords} from '../../context/WordsProvider';
import {useLogEditor} from '../../hooks/useLogEditor';

export default function MilestoneEditorScreen({route}) {
  const {t} = useWords();
  const stored = route.params?.entry;
  const editor = useLogEditor({
    kind: 'milestones',
    stored,
    schemaWith: milestoneWith,
    blank: {title: stored?.title ?? '', note: stored?.note},
    saves: ['saveMilestone', 'milestone'],
    removes: 'deleteEntry',
  });
  const {form} = editor;
  return (
    <EditorScreen what="Milestone" editor={editor}>
      <Field
        form={form}
        name="title"
        label={t('log.milestone')}
        hint={t('log.milestoneHint')}
      />
      <MomentField form={form} name="at" />
      <Field form={form} name="note" label={t('log.note')} multiline />
    </EditorScreen>
  );
}
