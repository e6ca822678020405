// Makes the sound of a dose reminder: node scripts/doseSound.mjs > src/assets/dose.wav

const RATE = 8000;
// iOS plays its usual sound in place of one that lasts 30 seconds or more.
const SECONDS = 24;
const PHRASE_SECONDS = 3;
// Low notes, since high ones are the first that older ears lose. Each is [start, Hz].
const NOTES = [
  [0, 523],
  [0.3, 659],
  [0.6, 784],
  [1.2, 659],
  [1.5, 784],
];
// A phone's speaker is weak that low, so the overtones carry the note.
const OVERTONES = [1, 0.6, 0.3];

function bell(pitch, age) {
  if (age < 0) return 0;
  const wave = OVERTONES.reduce(
    (sum, level, index) =>
      sum + level * Math.sin(2 * Math.PI * pitch * (index + 1) * age),
    0,
  );
  return wave * Math.min(age * 200, 1) * Math.exp(-3.5 * age);
}

const levels = Array.from({length: RATE * SECONDS}, (_, index) => {
  const time = (index / RATE) % PHRASE_SECONDS;
  return NOTES.reduce((sum, [at, pitch]) => sum + bell(pitch, time - at), 0);
});
const peak = levels.reduce((most, level) => Math.max(most, Math.abs(level)));

const wav = Buffer.alloc(44 + 2 * levels.length);
wav.write('RIFF    WAVEfmt ');
wav.writeUInt32LE(wav.length - 8, 4);
wav.writeUInt32LE(16, 16);
wav.writeUInt16LE(1, 20); // PCM
wav.writeUInt16LE(1, 22); // Channels
wav.writeUInt32LE(RATE, 24);
wav.writeUInt32LE(2 * RATE, 28); // Bytes a second
wav.writeUInt16LE(2, 32); // Bytes a sample
wav.writeUInt16LE(16, 34); // Bits a sample
wav.write('data', 36);
wav.writeUInt32LE(2 * levels.length, 40);
levels.forEach((level, index) =>
  wav.writeInt16LE(Math.round((level / peak) * 32_000), 44 + 2 * index),
);
process.stdout.write(wav);
