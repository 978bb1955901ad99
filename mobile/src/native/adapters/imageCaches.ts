import { Platform } from 'react-native';
import FastImage from 'react-native-fast-image';
import { Dirs, FileSystem } from 'react-native-file-access';

const IMAGE_NAME_PATTERN = /\.(jpe?g|png|heic|gif|webp)$/i;
/** The resizer writes to the cache directory. So does the picker, except on iOS. */
const TEMPORARY_DIRECTORIES = [
  Dirs.CacheDir,
  ...(Platform.OS === 'ios' ? [`${Dirs.DocumentDir}/../tmp`] : []),
];

export async function clearImageCaches(): Promise<void> {
  await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
  for (const directory of TEMPORARY_DIRECTORIES) {
    const names = (await FileSystem.isDir(directory)) ? await FileSystem.ls(directory) : [];
    for (const name of names) {
      if (IMAGE_NAME_PATTERN.test(name)) await FileSystem.unlink(`${directory}/${name}`);
    }
  }
}
