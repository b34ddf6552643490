import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { onDemand } from '../../../components/media/onDemand';
import { Sheet } from '../../../components/Sheet';

const load = () => import('./tools');

/** Like `onDemand`, for a whole sheet. It shows nothing while it loads, since it was asked for early. */
function sheetOnDemand<Props extends { onClose: () => void }>(
  loadSheet: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return function SheetOnDemand(props: Props): ReactElement {
    const { t } = useTranslation();
    const [loaded, setLoaded] = useState<{ Part: ComponentType<Props> }>();
    const [hasFailed, setFailed] = useState(false);

    useEffect(() => {
      if (hasFailed) return;
      loadSheet().then(
        (Part) => setLoaded({ Part }),
        () => setFailed(true),
      );
    }, [hasFailed]);

    if (loaded) return <loaded.Part {...props} />;
    return (
      <Sheet
        visible={hasFailed}
        title={t('readings.title')}
        onClose={props.onClose}
      >
        <ErrorNotice
          error={t('media.notLoaded')}
          onRetry={() => setFailed(false)}
        />
      </Sheet>
    );
  };
}

export const MeasureSheet = sheetOnDemand(
  async () => (await load()).MeasureSheet,
);
export const ReadingsSheet = sheetOnDemand(
  async () => (await load()).ReadingsSheet,
);
export const SideBySide = onDemand(async () => (await load()).SideBySide);
export const Study = onDemand(async () => (await load()).Study);

/** Loads the tools' code early, since the connection may be gone when they are needed. */
export function preloadTools(): void {
  load().catch(() => undefined);
}
