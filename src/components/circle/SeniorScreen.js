import {useSenior} from '../../context/SeniorProvider';
import Screen from '../ui/Screen';
import LeftCircleCard from './LeftCircleCard';
import NobodyYet from './NobodyYet';
import SeniorSwitcher from './SeniorSwitcher';

// Apart from the screen, so that a change to the household does not redraw that.
const WithSenior = ({children}) =>
  useSenior().household.profile ? children : <NobodyYet />;

/** A screen about one senior. With no senior yet, it says how to get one. */
export default function SeniorScreen({children, ...heading}) {
  return (
    <Screen header={<SeniorSwitcher />} {...heading}>
      <LeftCircleCard />
      <WithSenior>{children}</WithSenior>
    </Screen>
  );
}
