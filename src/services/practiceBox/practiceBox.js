import {ignoreFull, openStorage} from '../storage.js';
import {createSignal} from '../signal.js';
import {Hardware} from './hardware.js';
import {Room} from './room.js';

const MOST_COMMANDS_SHOWN = 30;

/** The stand-in that a person plays with. Like a real box, it outlasts the app. */
export function createPracticeBox({asyncStorage, now}) {
  const storage = openStorage(asyncStorage, 'practiceBox');
  const state = createSignal({changes: 0, commands: []});
  const box = new Hardware({now, random: Math.random, model: 'counts'});
  const room = new Room(box, {
    onObeyed: command =>
      changed({
        commands: [...state.get().commands, command].slice(
          -MOST_COMMANDS_SHOWN,
        ),
      }),
  });

  const save = () =>
    storage
      .save('state', {box: box.data, room: room.state.get()})
      .catch(ignoreFull);

  function changed(changes) {
    state.update({changes: state.get().changes + 1, ...changes});
    save();
  }

  return {
    box,
    room,
    state,
    async open() {
      const saved = await storage.read('state');
      if (saved) {
        box.data = saved.box;
        room.state.update(saved.room);
      }
      room.state.subscribe(() => changed());
    },
    /** Does something to the box by hand. */
    handle(action) {
      const result = action(box);
      changed();
      return result;
    },
  };
}
