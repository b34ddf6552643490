import { File, Paths } from 'expo-file-system';

export type TableFile = { uri: string; mimeType: string };

const mimeType = 'application/octet-stream';

/** Any file is offered, since phones disagree on the type of a CSV. The server goes by the content. */
export async function pickTableFile(): Promise<TableFile | undefined> {
  const picked = await File.pickFileAsync({ mimeTypes: '*/*' });
  return picked.canceled ? undefined : { uri: picked.result.uri, mimeType };
}

export async function tableFileOf(text: string): Promise<TableFile> {
  const file = new File(Paths.cache, `roster-${Date.now()}.txt`);
  await file.write(text);
  return { uri: file.uri, mimeType };
}
