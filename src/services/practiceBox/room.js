import {createSignal} from '../signal.js';
import {Firmware} from './firmware.js';

/** The air between one phone and the stand-in box, and that phone's radio. */
export class Room {
  state = createSignal({isBluetoothOn: true, isAllowed: true, isNear: true});
  #hangUp = null;

  constructor(box, {packetSize = 182, onObeyed} = {}) {
    Object.assign(this, {box, packetSize, onObeyed});
    this.state.subscribe(() => this.isReachable || this.dropLink());
  }

  get isReachable() {
    return Object.values(this.state.get()).every(Boolean);
  }

  dropLink() {
    this.#hangUp?.();
  }

  /** Connects to the box. Returns {write, close}, which carry raw packets. */
  connect({onPacket, onClose}) {
    this.dropLink();
    const hangUp = () => {
      if (this.#hangUp !== hangUp) return;
      this.#hangUp = null;
      firmware.disconnect();
      onClose();
    };
    const isOpen = () => this.#hangUp === hangUp;
    const firmware = new Firmware(this.box, {
      packetSize: this.packetSize,
      onObeyed: this.onObeyed,
      hangUp,
      notify: packet => isOpen() && onPacket(packet),
    });
    this.#hangUp = hangUp;
    return {
      /** Returns whether the phone got the write's confirmation. */
      write(packet) {
        if (isOpen()) firmware.receive(packet);
        return isOpen();
      },
      close: hangUp,
    };
  }
}
