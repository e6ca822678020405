import {TEXT_SCALES} from '../../../domain/input/people';
import {useLook} from '../../context/LookProvider';
import {useRuntime} from '../../context/RuntimeProvider';
import {useWords} from '../../context/WordsProvider';
import Choices from '../form/Choices';
import Card from '../ui/Card';
import SwitchRow from '../ui/SwitchRow';

export default function DisplayCard() {
  const {t} = useWords();
  const {choosePreferences, chooseDark} = useRuntime();
  const look = useLook();
  return (
    <Card title={t('settings.display')}>
      <Choices
        label={t('settings.textSize')}
        options={TEXT_SCALES.map(value => ({
          value,
          label: `${Math.round(value * 100)}%`,
        }))}
        value={look.textScale}
        onChange={textScale => choosePreferences({textScale})}
      />
      <SwitchRow
        icon="contrast-circle"
        title={t('settings.highContrast')}
        value={look.highContrast}
        onChange={highContrast => choosePreferences({highContrast})}
      />
      <SwitchRow
        icon="weather-night"
        title={t('settings.dark')}
        value={look.isDark}
        onChange={chooseDark}
      />
    </Card>
  );
}
