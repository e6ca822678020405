import {chime} from '../device/chime';

/** The spec's Notifier for a browser: it shows and sounds on the open page. */
export function createNotifier({now}) {
  const pending = new Map();
  return {
    ringsWhenClosed: false,
    registerEndpoint: async () => null,
    presented: async () => [],
    scheduleLocal: async reminder => void pending.set(reminder.id, reminder),
    async withdraw(isObsolete) {
      [...pending.values()]
        .filter(isObsolete)
        .forEach(({id}) => pending.delete(id));
    },
    async onReceive(handler) {
      setInterval(() => {
        const due = [...pending.values()].filter(({at}) => at <= now());
        for (const reminder of due.sort((a, b) => a.at - b.at)) {
          pending.delete(reminder.id);
          handler({action: 'shown', reminder});
        }
        if (due.length > 0) chime();
      }, 250);
    },
    problem: async () => null,
  };
}
