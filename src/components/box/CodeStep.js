import {useState} from 'react';
import {codeEntry} from '../../../domain/input/people';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useEntry} from '../../hooks/useEntry';
import CodeField from '../form/CodeField';
import Submit from '../form/Submit';
import PracticeDisplay from '../practice/PracticeDisplay';
import Card from '../ui/Card';

export default function CodeStep({via, found: {deviceId}, onPaired}) {
  const {t} = useWords();
  const {box} = useSenior();
  const [refused, setRefused] = useState(null);
  const entry = useEntry(codeEntry, {code: ''}, async ({code}) => {
    // The box allows few guesses, and a tap on Pair must not spend one on the same code.
    if (refused?.code === code) throw refused.error;
    await box.pair({via, deviceId, code}).catch(error => {
      if (error.code === 'wrongCode') setRefused({code, error});
      throw Object.assign(error, {field: 'code'});
    });
    onPaired();
  });
  return (
    <Card title={t('pairing.enterCode')}>
      {via === 'practice' && <PracticeDisplay />}
      <CodeField entry={entry} label={t('pairing.code')} />
      <Submit entry={entry} label={t('pairing.submit')} />
    </Card>
  );
}
