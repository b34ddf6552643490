import { File, Paths } from 'expo-file-system';
import { t } from 'i18next';

/** Opens it in the system's viewer, from which it can be saved or sent on. */
export async function saveCsv(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(text);
  if (!(await file.canPreview())) throw new Error(t('admin.exports.noViewer'));
  await file.preview();
}
