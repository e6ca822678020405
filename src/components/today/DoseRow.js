import {memo, useState} from 'react';
import {amountText, nameText} from '../../../domain/wording/amounts';
import {timeText} from '../../../domain/wording/clock';
import {useSenior} from '../../context/SeniorProvider';
import {doseBadge, historyText} from '../../utils/doseText';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import DoseDetails from './DoseDetails';

// A change to one dose leaves the dozens of other rows as they are.
const Line = memo(function Line({title, detail, setOpen, ...badge}) {
  return (
    <Row title={title} detail={detail} onPress={() => setOpen(true)}>
      {badge.label && <Badge {...badge} />}
    </Row>
  );
});

export default function DoseRow({dose, showsState}) {
  const {household, zone, now} = useSenior();
  const [isOpen, setOpen] = useState(false);
  const label = nameText(dose);
  return (
    <>
      <Line
        title={`${timeText(dose.dueAt, zone)} · ${label}`}
        detail={[amountText(dose), historyText(household, dose, now)]
          .filter(Boolean)
          .join(' · ')}
        setOpen={setOpen}
        {...((showsState || dose.report) && doseBadge(dose, now))}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DoseDetails dose={dose} />
        </Sheet>
      )}
    </>
  );
}
