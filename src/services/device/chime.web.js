// Low notes, since high ones are the first that older ears lose.
const NOTES = [523, 659, 784];
const NOTE_SECONDS = 0.25;

let audio;

export function chime() {
  // A browser allows no sound until the person has touched the page.
  if (!navigator.userActivation.hasBeenActive) return;
  audio ??= new AudioContext();
  NOTES.forEach((frequency, index) => {
    const startsAt = audio.currentTime + index * NOTE_SECONDS;
    const note = new OscillatorNode(audio, {frequency, type: 'triangle'});
    note.connect(new GainNode(audio, {gain: 0.3})).connect(audio.destination);
    note.start(startsAt);
    note.stop(startsAt + NOTE_SECONDS * 0.9);
  });
}
