import {useState} from 'react';
import {startOfPauseNow} from '../../../domain/doses/pauses';
import {pauseEntry} from '../../../domain/input/doseEntries';
import {latestOf} from '../../../domain/medicines/prescriptions';
import {toWall} from '../../../domain/time';
import ConflictSheet from '../../components/form/ConflictSheet';
import LeaveGuard from '../../components/form/LeaveGuard';
import MomentField from '../../components/form/MomentField';
import Submit from '../../components/form/Submit';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useRuntime} from '../../context/RuntimeProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useDates} from '../../hooks/useDates';
import {useEditedVersion} from '../../hooks/useEditedVersion';
import {useEntry} from '../../hooks/useEntry';

/** A new pause, of `medicineId` or of all medicines; or a new end for `pauseId`. */
export default function PauseScreen({route}) {
  const {t} = useWords();
  const {newId, now} = useRuntime();
  const {copy, household, zone} = useSenior();
  const {earliest} = useDates();
  const [pauseId] = useState(route.params?.pauseId ?? newId);
  const [stored] = useState(household.pauses[pauseId]);
  const [isSaved, setSaved] = useState(false);
  const edited = useEditedVersion(
    () => copy.household.pauses[pauseId]?.version,
  );
  const {medicineId} = stored ?? route.params ?? {};
  const medicine = household.medicines[medicineId];
  const [first] = useState(() => ({
    from: toWall(
      stored?.from ?? startOfPauseNow(household, medicineId, now()),
      zone,
    ),
    until: stored ? toWall(stored.until, zone) : {date: '', time: ''},
  }));
  const entry = useEntry(pauseEntry(zone, earliest), first, span =>
    edited.save(async version => {
      await copy.write(stored ? 'movePauseEnd' : 'addPause', {
        pauseId,
        medicineId,
        version,
        ...span,
      });
      setSaved(true);
    }),
  );
  const moment = name => (
    <MomentField
      form={entry.form}
      name={name}
      dateLabel={t(`pauses.${name}Date`)}
      timeLabel={t(`pauses.${name}Time`)}
      timeHint={t('pauses.timeHint')}
      earliest={earliest}
    />
  );
  return (
    <Screen
      title={
        medicine
          ? t('pauses.named', {name: latestOf(medicine).name})
          : t('pauses.all')
      }
      subtitle={t('circle.showing', household.profile)}>
      <Card>
        <Text>{t('pauses.what')}</Text>
        {!stored && moment('from')}
        {moment('until')}
      </Card>
      <Submit
        entry={entry}
        isLong
        label={t(stored ? 'common.save' : 'pauses.save')}
      />
      <ConflictSheet
        edited={edited}
        onSave={entry.submit}
        onLeave={() => setSaved(true)}
      />
      <LeaveGuard form={entry.form} isSaved={isSaved} />
    </Screen>
  );
}
