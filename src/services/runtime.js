import AsyncStorage from '@react-native-async-storage/async-storage';
import {getRandomBytes} from 'expo-crypto';
import {AppState} from 'react-native';
import {SECOND} from '../../domain/time.js';
import {createHttpApi} from './api/httpApi.js';
import {createBleLink} from './box/bleLink';
import {createCalendar} from './device/calendar';
import {checkInBackground, serverUrl, whenAlone} from './device/host';
import {keptPhoto} from './device/keptPhoto';
import {followClock} from './device/locale';
import {secrets} from './device/secrets';
import {Phone} from './phone.js';
import {createPracticeBox} from './practiceBox/practiceBox.js';
import {createPracticeLink} from './practiceBox/practiceLink.js';
import {createNotifier} from './reminders/notifier';
import {Reminders} from './reminders/reminders.js';
import {ignoreFull, openStorage} from './storage.js';
import {createSignal} from './signal.js';
import {keepInSync} from './sync/keepInSync.js';
import {TrueClock} from './sync/trueClock.js';
import {createUnhurried} from './unhurried.js';
import {upgradeStorage} from './upgradeStorage.js';

const BOX_TICK = 5 * SECOND;
const SEND_DELAY = 50;
const REPLAN_DELAY = 250;

// Not randomUUID, which a browser offers only on HTTPS and localhost.
const newId = () =>
  Array.from(getRandomBytes(12), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** Puts the real parts together and keeps them running. */
export function createRuntime() {
  const api = createHttpApi(serverUrl);
  const clock = new TrueClock({
    asyncStorage: AsyncStorage,
    phoneNow: () => Date.now(),
  });
  followClock(clock);
  const parts = {
    asyncStorage: AsyncStorage,
    clock,
    now: clock.now,
    toPhoneTime: clock.toPhoneTime,
    log: console.warn,
  };
  const {log} = parts;
  const practice = createPracticeBox(parts);
  const links = {
    radio: createBleLink(parts),
    practice: createPracticeLink(practice.room, parts),
  };
  const phone = new Phone({
    ...parts,
    api,
    secrets,
    links,
    newId,
    whenToSend: createUnhurried(SEND_DELAY),
  });
  const notifier = createNotifier(parts);
  const reminders = new Reminders({...parts, phone, notifier});
  const calendar = createCalendar(parts);
  const deviceStorage = openStorage(AsyncStorage, 'device');
  const device = createSignal({
    isDark: null,
    isSecondTab: false,
    failure: null,
  });
  const syncing = keepInSync(phone);
  const watched = new WeakSet();

  const boxes = () => phone.seniors.map(({box}) => box);
  const retryBoxes = () => boxes().forEach(box => box.retryNow());

  const whenToReplan = createUnhurried(REPLAN_DELAY);
  const replan = () => reminders.update().catch(log);
  const replanSoon = () => whenToReplan(replan);

  function keepRadioAlive() {
    const isNeeded = boxes().some(
      box => box.state.get().pairing?.via === 'radio',
    );
    // Android lets a service start only from the foreground.
    if (AppState.currentState === 'active')
      links.radio.keepAlive(isNeeded).catch(log);
  }

  function watchSeniors() {
    for (const senior of phone.seniors.filter(({box}) => !watched.has(box))) {
      const {copy, box} = senior;
      watched.add(box);
      copy.state.subscribe(replanSoon);
      const follow = () => calendar.follow(senior).catch(log);
      copy.state.subscribe(() => whenToReplan(follow));
      box.state.subscribe(keepRadioAlive);
    }
    replanSoon();
    keepRadioAlive();
  }

  const keepTime = () => phone.keepTime().catch(log);

  function onForeground() {
    keepTime();
    phone.noteReopened();
    syncing.hurry();
    retryBoxes();
    keepRadioAlive();
    return reminders.update({afresh: true}).catch(log);
  }

  async function start() {
    const notice = setTimeout(() => device.update({isSecondTab: true}), SECOND);
    await whenAlone();
    clearTimeout(notice);
    await upgradeStorage(AsyncStorage);
    device.update({...(await deviceStorage.read('look')), isSecondTab: false});
    await practice.open();
    await phone.open();
    await notifier.onReceive(event => reminders.receive(event).catch(log));
    watchSeniors();
    phone.state.subscribe(watchSeniors);
    phone.account.state.subscribe(replanSoon);
    let hadUser = Boolean(phone.account.user);
    phone.account.state.subscribe(({user}) => {
      if (hadUser && !user) keptPhoto.drop().catch(log);
      hadUser = Boolean(user);
    });
    clock.state.subscribe(() => {
      retryBoxes();
      reminders.update({afresh: true}).catch(log);
    });
    setInterval(keepTime, BOX_TICK);
    Object.values(links).forEach(link => link.onReadiness(retryBoxes));
    setInterval(() => boxes().forEach(box => box.run()), BOX_TICK);
    AppState.addEventListener(
      'change',
      state => state === 'active' && onForeground(),
    );
    syncing.start();
    await onForeground();
  }

  const started = start().catch(failure => {
    log(failure);
    device.update({failure});
  });

  checkInBackground(async () => {
    await started;
    if (!phone.account.user) return;
    await keepTime();
    await reminders.update({afresh: true});
    await phone.refresh().finally(() => {
      retryBoxes();
      return reminders.update();
    });
  }).catch(log);

  return {
    api,
    phone,
    links,
    practice,
    reminders,
    calendar,
    device,
    newId,
    now: parts.now,
    started,
    chooseDark(isDark) {
      device.update({isDark});
      return deviceStorage.save('look', {isDark}).catch(ignoreFull);
    },
    async signIn(details) {
      await phone.signIn(details);
      syncing.hurry();
      await notifier.registerEndpoint();
      await reminders.update({afresh: true});
    },
    async signOut() {
      await phone.signOut();
      syncing.hurry();
    },
    async choosePreferences(changes) {
      await phone.account.choosePreferences(changes);
      syncing.hurry();
    },
  };
}
