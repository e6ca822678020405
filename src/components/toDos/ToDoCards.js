import {useSenior} from '../../context/SeniorProvider';
import Button, {ButtonRow} from '../ui/Button';
import Callout from '../ui/Callout';

/** Each to-do is {id, tone, icon, title, text}, with `actions` ({label, onPress}) or its own `buttons`. */
export default function ToDoCards({toDos}) {
  const {manages} = useSenior();
  return toDos.map(
    ({id, tone, icon, title, text, testID, buttons, actions = []}) => (
      <Callout key={id} {...{tone, icon, title, text, testID}}>
        {manages && (buttons || actions.some(Boolean)) && (
          <ButtonRow>
            {buttons}
            {actions.filter(Boolean).map(({label, onPress}) => (
              <Button
                key={label}
                grow
                steady
                tone="plain"
                label={label}
                onPress={onPress}
              />
            ))}
          </ButtonRow>
        )}
      </Callout>
    ),
  );
}
