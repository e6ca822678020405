import {useSenior} from '../../context/SeniorProvider';
import Screen from '../ui/Screen';
import LeftCircleCard from './LeftCircleCard';
import NobodyYet from './NobodyYet';
import SeniorSwitcher from './SeniorSwitcher';

/** A screen about one senior. With no senior yet, it says how to get one. */
export default function SeniorScreen({children, ...heading}) {
  const {profile} = useSenior().household;
  return (
    <Screen header={<SeniorSwitcher />} {...heading}>
      <LeftCircleCard />
      {profile ? children : <NobodyYet />}
    </Screen>
  );
}
