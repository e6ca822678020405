import {useWords} from '../../context/WordsProvider';
import Choices from '../form/Choices';
import Button from '../ui/Button';
import Card from '../ui/Card';
import SwitchRow from '../ui/SwitchRow';
import Text from '../ui/Text';

const SWITCHES = {
  isNear: 'walk',
  isBluetoothOn: 'bluetooth',
  isAllowed: 'shield-check',
};
const BATTERY_LEVELS = [90, 15, 3];

export default function PracticeControls({box, room, handle, commands}) {
  const {t} = useWords();

  return (
    <>
      <Card title={t('practice.phone')}>
        {Object.entries(SWITCHES).map(([key, icon]) => (
          <SwitchRow
            key={key}
            icon={icon}
            title={t(`practice.${key}`)}
            value={room.state.get()[key]}
            onChange={on => room.state.update({[key]: on})}
          />
        ))}
      </Card>
      <Card title={t('practice.faults')}>
        <Choices
          label={t('practice.battery')}
          value={box.data.battery}
          onChange={level => handle(() => box.setBattery(level))}
          options={BATTERY_LEVELS.map(value => ({value, label: `${value}%`}))}
        />
        <Button
          tone="plain"
          label={t('practice.losePower')}
          onPress={() => handle(() => box.losePower())}
        />
        <Button
          tone="plain"
          label={t('practice.factoryReset')}
          onPress={() => handle(() => box.factoryReset())}
        />
        <Choices
          label={t('practice.model')}
          value={
            ['counts', 'full'].find(model => box.features.includes(model)) ??
            'basic'
          }
          onChange={model => handle(() => box.becomeModel(model))}
          options={['basic', 'full', 'counts'].map(value => ({
            value,
            label: t(`practice.models.${value}`),
          }))}
        />
      </Card>
      {commands.length > 0 && (
        <Card title={t('practice.commands')} testID="practice-commands">
          {commands.map((command, index) => (
            <Text key={index} variant="small" muted>
              {t(`practice.command.${command.op}`, {
                ...command,
                context: String(command.on),
              })}
            </Text>
          ))}
        </Card>
      )}
    </>
  );
}
