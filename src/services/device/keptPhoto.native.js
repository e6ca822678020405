import {File, Paths} from 'expo-file-system';

// The camera writes to the cache, which the phone may empty before the upload.
const file = () => new File(Paths.document, 'caretaker-photo.jpg');

async function drop() {
  if (file().exists) file().delete();
}

/** The caretaker's photo, from when it is taken until the server has it. */
export const keptPhoto = {
  async keep(uri) {
    await drop();
    await new File(uri).copy(file());
  },
  bytes: () => file().arrayBuffer(),
  drop,
};
