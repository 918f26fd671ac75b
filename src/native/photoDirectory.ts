import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const PLAIN_FILE_NAME = /^\w[\w.-]*$/;

export function getPhotoDirectory(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/photos`;
}

export function getPhotoPath(fileName: string): string {
  if (!PLAIN_FILE_NAME.test(fileName)) {
    throw new Error(`fileName="${fileName}" is not a plain file name`);
  }
  return `${getPhotoDirectory()}/${fileName}`;
}

export async function createPhotoDirectory(): Promise<void> {
  const directory = getPhotoDirectory();
  try {
    await BlobUtil.fs.mkdir(directory);
  } catch (error) {
    // mkdir also rejects when the directory exists.
    if (!(await BlobUtil.fs.exists(directory))) {
      throw error;
    }
  }
  // On Android the manifest disables backup for the whole app.
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(directory);
  }
}
