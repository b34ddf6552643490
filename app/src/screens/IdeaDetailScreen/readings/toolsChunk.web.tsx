import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { codeChunk } from '../../../components/codeChunk';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { onDemand } from '../../../components/media/onDemand';
import { Sheet } from '../../../components/Sheet';
import type * as Tools from './tools';

type WaitingProps = { onClose: () => void; onRetry?: () => void };

/** It shows nothing while the code loads, since that was asked for early. */
function WaitingSheet({ onClose, onRetry }: WaitingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={onRetry !== undefined}
      title={t('readings.title')}
      onClose={onClose}
    >
      <ErrorNotice error={t('media.notLoaded')} onRetry={onRetry} />
    </Sheet>
  );
}

const load = () => import('./tools');
const chunk = codeChunk(load);
const sheet = <Props extends { onClose: () => void }>(
  pick: (tools: typeof Tools) => ComponentType<Props>,
) => chunk.part(pick, WaitingSheet);

export const preloadTools = chunk.preload;
export const MeasureSheet = sheet((all) => all.MeasureSheet);
export const ReadingsSheet = sheet((all) => all.ReadingsSheet);
export const SideBySide = onDemand(async () => (await load()).SideBySide);
export const Study = onDemand(async () => (await load()).Study);
