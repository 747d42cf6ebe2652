import { randomUUID } from 'expo-crypto';

import type { ExternalTextFile } from '@/services/types';

const pickedFilesByUri = new Map<string, File>();

/** Resolves to null if the user cancels. `accept` is the file input's attribute. */
export function pickFile(accept: string): Promise<ExternalTextFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.hidden = true;

    function handleClose(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file === undefined ? null : registerPickedFile(file));
    }

    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
}

export async function readPickedFile(uri: string): Promise<Uint8Array> {
  const file = pickedFilesByUri.get(uri);
  if (file === undefined) throw new Error(`"${uri}" was not picked, or has been released`);
  return new Uint8Array(await file.arrayBuffer());
}

export function downloadFile(fileName: string, bytes: Uint8Array<ArrayBuffer>): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function registerPickedFile(file: File): ExternalTextFile {
  const uri = `picked:${randomUUID()}`;
  pickedFilesByUri.set(uri, file);
  return {
    uri,
    name: file.name,
    size: file.size,
    readBytes: () => readPickedFile(uri),
    release: () => pickedFilesByUri.delete(uri),
  };
}
