import type { OutgoingFile } from './saveFile';

// The browser reads the address some time after the click.
const KEPT_MS = 60_000;

export async function saveFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
}
