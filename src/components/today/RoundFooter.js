import {View} from 'react-native';
import {useLook} from '../../context/LookProvider';
import {useSenior} from '../../context/SeniorProvider';
import {useIsAtBox} from '../../hooks/useIsAtBox';
import {useRoundsAtHand} from '../../hooks/useRoundsAtHand';
import RoundButton from './RoundButton';

function PinnedButton({onTaken}) {
  const {colors} = useLook();
  const {isPresent} = useIsAtBox();
  const {pinned} = useRoundsAtHand();
  return (
    isPresent &&
    pinned && (
      <View className="p-1" style={{backgroundColor: colors.card}}>
        <RoundButton key={pinned.id} round={pinned} onTaken={onTaken} />
      </View>
    )
  );
}

/** Where large text makes a round longer than the screen, its button stays in reach. */
export default function RoundFooter({onTaken}) {
  const {isCramped} = useLook();
  const {profile} = useSenior().household;
  return isCramped && profile && <PinnedButton onTaken={onTaken} />;
}
