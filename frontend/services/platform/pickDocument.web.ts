import { getDocumentAsync } from 'expo-document-picker';
import type { PickedDocument } from './pickDocument';

export async function pickDocument(): Promise<PickedDocument | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, size: file.size, read: () => file.arrayBuffer() } : null;
}
