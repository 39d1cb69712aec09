// expo-clipboard, expo-print, expo-sharing and the part of expo-file-system that sharing a file needs.
import { beforeEach, jest } from '@jest/globals';
import type { setStringAsync } from 'expo-clipboard';
import type { FilePrintOptions, FilePrintResult, printAsync } from 'expo-print';
import type { shareAsync } from 'expo-sharing';

/** File contents by URI. */
export const files = new Map<string, string>();

class File {
  readonly uri: string;

  constructor(directory: { uri: string }, fileName: string) {
    this.uri = `${directory.uri}/${fileName}`;
  }

  create({ overwrite = false } = {}): void {
    if (files.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
    files.set(this.uri, '');
  }

  write(content: string): void {
    files.set(this.uri, content);
  }
}

async function printToFileAsync({ html }: FilePrintOptions): Promise<FilePrintResult> {
  const uri = `file:///cache/Print/${files.size}.pdf`;
  files.set(uri, `PDF of ${html}`);
  return { uri, numberOfPages: 1 };
}

const cacheDirectory = {
  uri: 'file:///cache',
  list: () => [...files.keys()].map((uri) => ({ delete: () => files.delete(uri) })),
};

export const printModule = { printAsync: jest.fn<typeof printAsync>(), printToFileAsync };
export const fileSystemModule = { File, Paths: { cache: cacheDirectory } };
export const clipboardModule = { setStringAsync: jest.fn<typeof setStringAsync>() };
export const sharingModule = { shareAsync: jest.fn<typeof shareAsync>() };

beforeEach(() => files.clear());
