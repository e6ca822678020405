import {TouchableRipple} from 'react-native-paper';

export default function Pressed(props) {
  return <TouchableRipple borderless {...props} />;
}
