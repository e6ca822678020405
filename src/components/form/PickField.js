import {useState} from 'react';
import {useLook} from '../../context/LookProvider';
import {useWords} from '../../context/WordsProvider';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Labelled from './Labelled';

/** One row that shows a choice, and opens the others: {value, label, detail}. */
export default function PickField({icon, label, options, value, onChange}) {
  const {t} = useWords();
  const {colors} = useLook();
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <Labelled label={label}>
      <Row
        icon={icon}
        title={chosen.label}
        aria-label={`${label}: ${chosen.label}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          closeLabel={t('common.cancel')}
          onClose={() => setOpen(false)}>
          {options.map(option => (
            <Row
              key={String(option.value)}
              role="radio"
              aria-checked={option === chosen}
              aria-label={option.label}
              title={option.label}
              detail={option.detail}
              end={
                <Icon
                  name={
                    option === chosen ? 'radiobox-marked' : 'radiobox-blank'
                  }
                  color={option === chosen ? colors.info.ink : colors.outline}
                />
              }
              onPress={() => {
                setOpen(false);
                if (option !== chosen) onChange(option.value);
              }}
            />
          ))}
        </Sheet>
      )}
    </Labelled>
  );
}
