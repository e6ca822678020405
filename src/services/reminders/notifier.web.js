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
        const present = now();
        const timeOf = ({at = present}) => at;
        const due = [...pending.values()].filter(one => timeOf(one) <= present);
        for (const reminder of due.sort((a, b) => timeOf(a) - timeOf(b))) {
          pending.delete(reminder.id);
          handler({action: 'shown', reminder});
        }
        if (due.length > 0) chime();
      }, 250);
    },
    problem: async () => null,
  };
}
