import {BoxError, createChannel} from '../box/boxLink.js';

const SIGNAL_STRENGTH = -52;

/** The BoxLink for the stand-in. It carries the same packets as the radio. */
export function createPracticeLink(room, {log}) {
  function readiness() {
    const {isAllowed, isBluetoothOn} = room.state.get();
    if (!isAllowed) return 'denied';
    return isBluetoothOn ? 'ready' : 'off';
  }

  return {
    readiness: async () => readiness(),
    onReadiness: room.state.subscribe,
    canTurnOn: true,
    turnOn: async () => room.state.update({isBluetoothOn: true}),
    openSettings: async () => room.state.update({isAllowed: true}),
    keepAlive: async () => {},

    scan({onFound, onError}) {
      function look() {
        const {serial} = room.box.data;
        if (readiness() !== 'ready') onError(new BoxError(readiness()));
        if (!room.isReachable) return;
        onFound({deviceId: serial, name: serial, rssi: SIGNAL_STRENGTH});
      }
      look();
      return room.state.subscribe(look);
    },

    async connect(deviceId, {onMessage, onClose}) {
      if (readiness() !== 'ready') throw new BoxError(readiness());
      if (!room.isReachable || deviceId !== room.box.data.serial) {
        throw new BoxError('outOfRange');
      }
      const {send, receive} = createChannel({
        packetSize: room.packetSize,
        onMessage,
        log,
        async writePacket(packet) {
          if (!(await air.write(packet))) throw new BoxError('dropped');
        },
      });
      const air = room.connect({onPacket: receive, onClose});
      return {send, close: async () => air.close()};
    },
  };
}
