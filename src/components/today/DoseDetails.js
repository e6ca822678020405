import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {stateOf} from '../../../domain/doses/timeline';
import {localDay} from '../../../domain/time';
import {momentText, timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {useWrite} from '../../hooks/useWrite';
import {amountText, doseBadge, historyText} from '../../utils/doseText';
import Badge from '../ui/Badge';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import Text from '../ui/Text';
import DoseButtons from './DoseButtons';
import DoseCautions from './DoseCautions';
import ReleaseButton from './ReleaseButton';

/** One dose, with all that can be done about it. */
export default function DoseDetails({dose}) {
  const {t} = useTranslation();
  const {household, zone, now} = useSenior();
  const write = useWrite();
  const {label, ...look} = doseBadge(dose, now);
  const isToday = localDay(dose.dueAt, zone) === localDay(now, zone);
  const history = historyText(household, dose, now);

  return (
    <View className="gap-2">
      <Badge
        {...look}
        label={`${label} · ${isToday ? timeText(dose.dueAt, zone) : momentText(dose.dueAt, zone, now)}`}
      />
      <Text variant="strong">{amountText(household, dose)}</Text>
      {dose.report ? (
        <>
          <Callout
            {...look}
            title={t(`dose.state.${stateOf(dose, now)}`)}
            text={history}
          />
          <Button
            tone="plain"
            icon="undo"
            label={t('dose.action.undo')}
            steady
            onPress={() =>
              write('undoReport', {
                doseId: dose.id,
                reportId: dose.report.id,
              })
            }
          />
        </>
      ) : (
        <DoseButtons dose={dose}>
          {history && <Text variant="strong">{history}</Text>}
          <DoseCautions dose={dose} />
        </DoseButtons>
      )}
      <ReleaseButton dose={dose} />
    </View>
  );
}
