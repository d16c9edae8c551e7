import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedDocument {
  name: string;
  size: number;
  read(): Promise<ArrayBuffer>;
}

/** Null when cancelled. Any type can be picked, as phones disagree on what a CSV is. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, read: () => file.arrayBuffer() };
}
