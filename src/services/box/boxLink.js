import {Mutex} from 'async-mutex';
import {MessageReader, toPackets} from '../../../domain/box/packets.js';

/*
 * A BoxLink is the way to a box: bleLink.js for a real one, practiceLink.js for
 * the stand-in. Each has:
 *
 *   readiness({ask})      "ready", "off", "denied" or "unsupported"
 *   onReadiness(handler)  calls it when that may have changed; returns a stop
 *   canTurnOn, turnOn()   asks the phone to turn Bluetooth on
 *   openSettings(reason)  opens the phone's settings for a BoxError's code
 *   scan({onFound, onError})               returns a stop
 *   connect(deviceId, {onMessage, onClose, signal, isPatient})
 *                         resolves to {send(message), close()}
 *                         a damaged message arrives as {ev: 'unreadable'}
 *   waitsForBox           whether a patient connection stays pending until the box is near
 *   keepAlive(on)         keeps the link up while the app is in the background
 */

/** A fault of the link or the box. The screens have words for each `code`. */
export class BoxError extends Error {
  constructor(code, {cause, ...values} = {}) {
    super(`Pill box: ${code}`, {cause});
    this.code = code;
    this.values = values;
  }
}

/** Turns messages into packets, one message at a time, and packets back. */
export function createChannel({packetSize, writePacket, onMessage, log}) {
  const writing = new Mutex();
  const reader = new MessageReader({
    onMessage,
    onDropped(reason) {
      log(`Pill box: dropped a message (${reason})`);
      if (reason !== 'unknown') onMessage({ev: 'unreadable'});
    },
  });
  return {
    receive: packet => reader.read(packet),
    send: message =>
      writing.runExclusive(async () => {
        for (const packet of toPackets(message, packetSize)) {
          await writePacket(packet);
        }
      }),
  };
}
