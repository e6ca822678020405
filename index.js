// The engine comes first: the rules use time zones and zod as they load.
import './src/services/device/engine';
import './src/text';
import {registerRootComponent} from 'expo';
import App from './App';

registerRootComponent(App);
