import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing, TextFile } from '../device';

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

async function shareText(text: string): Promise<'opened'> {
  await Share.share({ message: text });
  return 'opened';
}

async function shareFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  // Left for the system to evict: on Android the receiving app reads it after the sheet closes.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export const phoneSharing: Sharing = { copyText, shareText, shareFile };
