import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {words} from '../../domain/wording/say';

const Words = createContext(null);

/** Gives {t}. One is shared, since each useTranslation copies i18next and subscribes to it. */
export const useWords = () => useContext(Words);

export function WordsProvider({children}) {
  const translation = useTranslation('translation', {i18n: words});
  return <Words value={translation}>{children}</Words>;
}
