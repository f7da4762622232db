// A file is `{ name, mimeType }` with either `base64` or `text`.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const PICKER_CLOSED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

const fill = (target, { base64, text }) =>
  target.write(base64 ?? text, { encoding: base64 ? 'base64' : 'utf8' });

/** Android numbers a second copy by itself, where iOS would refuse it. */
function freeName(folder, name) {
  let free = name;
  for (let copy = 1; Platform.OS === 'ios' && new File(folder, free).exists; copy += 1) {
    free = name.replace(/(\.\w+)?$/, ` (${copy})$1`);
  }
  return free;
}

export const files = {
  /** Saves into a folder that the user picks. False when they close the picker. */
  async download(file) {
    try {
      const folder = await Directory.pickDirectoryAsync();
      fill(folder.createFile(freeName(folder, file.name), file.mimeType), file);
      return true;
    } catch (error) {
      if (PICKER_CLOSED.includes(error.code)) return false;
      throw error;
    }
  },

  async share(file) {
    const copy = new File(Paths.cache, file.name);
    fill(copy, file);
    await shareAsync(copy.uri, { mimeType: file.mimeType, dialogTitle: file.name });
  },
};
