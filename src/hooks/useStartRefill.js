import {useNavigation} from '@react-navigation/native';
import {useWrite} from './useWrite';

export function useStartRefill() {
  const {navigate} = useNavigation();
  const write = useWrite();
  return async no => {
    if (await write('startRefill', {no})) navigate('Refill', {no});
  };
}
