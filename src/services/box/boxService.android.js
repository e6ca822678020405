import {Mutex} from 'async-mutex';
import {AppRegistry, NativeModules} from 'react-native';
import {say} from '../../../domain/wording/say.js';

// The native side of react-native-background-actions, as patches/ leaves it.
// Its own JavaScript registers a task only as it starts one, so a service that
// Android restarts after a kill would find none.
const {RNBackgroundActions: service} = NativeModules;

const TASK = 'pillBox';
// Longer than any step of a conversation, so that its deadline can still fire.
const AWAKE_FOR = 45_000;

const turn = new Mutex();
let isRunning = false;
let taskEnds = [];

// The task does nothing itself. While one is open, timers run with no screen.
AppRegistry.registerHeadlessTask(TASK, () => () => {
  isRunning = true;
  return new Promise(end => taskEnds.push(end));
});

/** Runs a foreground service, which keeps the app's JavaScript and so its link alive. */
export const startService = () =>
  turn.runExclusive(async () => {
    // A second start would stop the first before Android has seen it begin.
    if (isRunning) return;
    await service.start({
      taskName: TASK,
      taskTitle: say('box.service.title'),
      taskDesc: say('box.service.body'),
      taskIcon: {name: 'ic_launcher', type: 'mipmap'},
      foregroundServiceType: ['connectedDevice'],
    });
    isRunning = true;
  });

export const stopService = () =>
  turn.runExclusive(async () => {
    if (!isRunning) return;
    await service.stop();
    isRunning = false;
    taskEnds.forEach(end => end());
    taskEnds = [];
  });

/** The phone sleeps between the box's messages, and each keeps it awake for a while. */
export const stayAwake = () => service.stayAwake(AWAKE_FOR);
