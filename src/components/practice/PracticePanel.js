import {useState} from 'react';
import {View} from 'react-native';
import {COMPARTMENTS} from '../../../domain/box/compartments';
import {doseToRelease} from '../../../domain/box/locks';
import {useLook} from '../../context/LookProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useWords} from '../../context/WordsProvider';
import {usePracticeBox} from '../../hooks/usePracticeBox';
import Button, {ButtonRow} from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import PracticeControls from './PracticeControls';
import PracticeDisplay from './PracticeDisplay';
import PracticeLid from './PracticeLid';

export default function PracticePanel() {
  const {t} = useWords();
  const {colors} = useLook();
  const practice = usePracticeBox();
  const {box, handle} = practice;
  const {phone, now} = useRuntime();
  const [taken, setTaken] = useState({});
  const [stuckNo, setStuckNo] = useState(null);

  /** What the person in front of the box would take: the dose that is due there. */
  function usualPills(no) {
    const {serial} = box.data;
    const {household} =
      phone.seniors.find(({copy}) => copy.household.box?.id === serial)?.copy ??
      {};
    const dose =
      household && !box.isRefilling(no) && doseToRelease(household, no, now());
    return dose ? Math.ceil(dose.amount) - (dose.out ?? 0) : 0;
  }

  function takeOut(no, pills, before = taken[no] ?? 0) {
    handle(() => box.movePills(no, -pills));
    setTaken({...taken, [no]: before + pills});
  }

  function tapLid(no) {
    const isClosing = box.isOpen(no);
    const pills = usualPills(no);
    const moved = handle(() =>
      isClosing ? box.closeLid(no) : box.openLid(no),
    );
    if (moved) takeOut(no, pills, 0);
    setStuckNo(moved === false ? no : null);
  }

  return (
    <>
      <View
        className="gap-2 rounded-3xl p-3"
        style={{backgroundColor: colors.primary}}>
        <PracticeDisplay />
        <View className="flex-row flex-wrap gap-2">
          {COMPARTMENTS.map(no => (
            <PracticeLid
              key={no}
              box={box}
              no={no}
              onPress={() => tapLid(no)}
            />
          ))}
        </View>
      </View>
      <Text role="status">
        {stuckNo ? t('practice.stuck', {no: stuckNo}) : t('practice.tapLid')}
      </Text>
      {stuckNo && (
        <Button
          tone="plain"
          label={t('practice.force', {no: stuckNo})}
          onPress={() => {
            handle(() => box.openLid(stuckNo, {force: true}));
            takeOut(stuckNo, 0, 0);
            setStuckNo(null);
          }}
        />
      )}
      {box.data.openLids.map(no => (
        <Card key={no} title={t('practice.isOpen', {no})}>
          <Text testID="practice-out">
            {t(taken[no] < 0 ? 'practice.putIn' : 'practice.takenOut', {
              count: Math.abs(taken[no] ?? 0),
            })}
          </Text>
          <ButtonRow>
            <Button
              grow
              tone="info"
              label={t('practice.takePill')}
              onPress={() => takeOut(no, 1)}
            />
            <Button
              grow
              tone="info"
              label={t('practice.putPill')}
              onPress={() => takeOut(no, -1)}
            />
            <Button
              grow
              label={t('practice.close')}
              onPress={() => tapLid(no)}
            />
          </ButtonRow>
        </Card>
      ))}
      <PracticeControls {...practice} />
    </>
  );
}
