import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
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

async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a cancelled print dialog as an error.
    const isCancelled =
      error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!isCancelled) throw error;
  }
}

async function sharePage(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: 'application/pdf' });
}

export const phoneSharing: Sharing = { copyText, shareText, shareFile, printPage, sharePage };
