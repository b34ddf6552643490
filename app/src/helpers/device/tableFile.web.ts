import { uriOfBlob } from './media/blobs';
import type { TableFile } from './tableFile';

const fileOf = (blob: Blob): TableFile => ({
  uri: uriOfBlob(blob),
  mimeType: blob.type,
});

export function pickTableFile(): Promise<TableFile | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.accept = '.csv,.tsv,.txt,.xlsx,.xls';
    const finish = () => {
      const file = input.files?.[0];
      resolve(file && fileOf(file));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari reports no change on an input outside the page.
    document.body.append(input);
    input.click();
  });
}

export async function tableFileOf(text: string): Promise<TableFile> {
  return fileOf(new Blob([text], { type: 'text/plain' }));
}
