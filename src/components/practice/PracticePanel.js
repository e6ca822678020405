import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {COMPARTMENTS} from '../../../domain/box/compartments';
import {useLook} from '../../context/LookProvider';
import {usePracticeBox} from '../../hooks/usePracticeBox';
import Button, {ButtonRow} from '../ui/Button';
import Card from '../ui/Card';
import Text from '../ui/Text';
import PracticeControls from './PracticeControls';
import PracticeDisplay from './PracticeDisplay';
import PracticeLid from './PracticeLid';

export default function PracticePanel() {
  const {t} = useTranslation();
  const {colors} = useLook();
  const practice = usePracticeBox();
  const {box, handle} = practice;
  const [stuckNo, setStuckNo] = useState(null);

  function tapLid(no) {
    const moved = handle(() =>
      box.isOpen(no) ? box.closeLid(no) : box.openLid(no),
    );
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
      {box.data.openLids.map(no => (
        <Card key={no} title={t('practice.isOpen', {no})}>
          <ButtonRow>
            <Button
              grow
              tone="info"
              label={t('practice.takePill')}
              onPress={() => handle(() => box.movePills(no, -1))}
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
