import { printAsync } from 'expo-print';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PAGE_RULE, SHEET } from './sheetStyle';

export type PreviewProps = { story: string; title: string };

/** A phone's own print dialog shows the page. */
export function StoryPreview({ title }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="file-text" title={title} hint={t('story.contents')} />
  );
}

export async function printStory(story: string): Promise<void> {
  try {
    await printAsync({
      html: `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=${SHEET.width}"><style>${PAGE_RULE}</style>${story}`,
    });
  } catch (error) {
    // iOS reports closing its dialog as a failure.
    const wasClosed =
      error instanceof Error &&
      'code' in error &&
      error.code === 'ERR_PRINT_INCOMPLETE';
    if (!wasClosed) throw error;
  }
}
