import './global.css';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import Stage from './src/components/practice/Stage';
import SecondTapCover from './src/components/ui/SecondTapCover';
import {LookProvider} from './src/context/LookProvider';
import {ProblemProvider} from './src/context/ProblemProvider';
import {RuntimeProvider} from './src/context/RuntimeProvider';
import {ServerDataProvider} from './src/context/ServerDataProvider';
import {WordsProvider} from './src/context/WordsProvider';
import RootStack from './src/navigation/RootStack';
import {createRuntime} from './src/services/runtime';

// Made outside React: the phone may start the app with no screen, for the box.
const runtime = createRuntime();

export default function App() {
  return (
    <SafeAreaProvider>
      <WordsProvider>
        <RuntimeProvider value={runtime}>
          <ServerDataProvider>
            <LookProvider>
              <ProblemProvider>
                <Stage>
                  <RootStack />
                </Stage>
              </ProblemProvider>
            </LookProvider>
          </ServerDataProvider>
        </RuntimeProvider>
      </WordsProvider>
      <SecondTapCover />
    </SafeAreaProvider>
  );
}
