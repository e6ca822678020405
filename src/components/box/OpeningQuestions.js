import {useNavigation} from '@react-navigation/native';
import {surplusOf} from '../../../domain/box/pieces';
import {openQuestions} from '../../../domain/box/questions';
import {amountText} from '../../../domain/wording/amounts';
import {useSenior} from '../../context/SeniorProvider';
import {useWords} from '../../context/WordsProvider';
import {useIsAtBox} from '../../hooks/useIsAtBox';
import {useWrite} from '../../hooks/useWrite';
import {questionText} from '../../utils/openingText';
import CallButton from '../circle/CallButton';
import Button, {ButtonRow} from '../ui/Button';
import Callout from '../ui/Callout';

const TOO_MUCH = ['surplus', 'extra', 'pastLimit'];

/** The questions that this person can answer. */
export function useOwnQuestions() {
  const {household, now, manages} = useSenior();
  const {isPresent} = useIsAtBox();
  return isPresent && manages ? openQuestions(household, now) : [];
}

export default function OpeningQuestions({onLeave}) {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const {household, now} = useSenior();
  const {isAtBox} = useIsAtBox();
  const write = useWrite();
  return useOwnQuestions().map(question => {
    const {kind, opening, dose, answers} = question;
    const isTooMuch = TOO_MUCH.includes(kind);
    const surplus = isTooMuch && surplusOf(dose);
    function putBack() {
      onLeave?.();
      navigate('Handling', {
        purpose: 'surplus',
        lids: [opening.no],
        amount: amountText({...dose, amount: surplus}),
      });
    }
    return (
      <Callout
        key={opening.id}
        testID="question"
        tone={isTooMuch || kind === 'again' ? 'bad' : 'warn'}
        {...questionText(household, question, now)}>
        {surplus > 0 && (
          <Button
            steady
            label={t('handling.surplus.label')}
            onPress={putBack}
          />
        )}
        <ButtonRow>
          {answers.map(answer => (
            <Button
              key={answer}
              grow
              steady
              tone="plain"
              label={t(`opening.answer.${answer}`)}
              onPress={() =>
                write('answerOpening', {
                  openingId: opening.id,
                  doseId: dose?.id,
                  answer,
                  isAtBox,
                })
              }
            />
          ))}
        </ButtonRow>
        {isTooMuch && <CallButton tone="plain" />}
      </Callout>
    );
  });
}
