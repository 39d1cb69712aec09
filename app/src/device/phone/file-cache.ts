import { Paths } from 'expo-file-system';

export function deleteCachedFiles(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system protects some entries of its own, which hold none of the family's data.
    }
  }
}
