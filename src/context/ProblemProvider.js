import {createContext, useContext, useState} from 'react';
import Sheet from '../components/ui/Sheet';
import {SheetStack} from '../components/ui/SheetStack';
import Text from '../components/ui/Text';
import {problemText} from '../utils/problemText';
import {useWords} from './WordsProvider';

const ShowProblem = createContext(null);

/** Shows why something that has no form of its own did not work. */
export const useShowProblem = () => useContext(ShowProblem);

export function ProblemProvider({children}) {
  const {t} = useWords();
  const [problem, setProblem] = useState(null);
  const sheet = problem && (
    <Sheet title={t('problem.title')} onClose={() => setProblem(null)}>
      <Text>{problemText(problem)}</Text>
    </Sheet>
  );
  return (
    <ShowProblem value={setProblem}>
      <SheetStack above={sheet}>{children}</SheetStack>
    </ShowProblem>
  );
}
