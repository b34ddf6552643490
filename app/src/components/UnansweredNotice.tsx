import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

type Props = {
  /** What the unanswered try was called, if there is one. */
  name: string | undefined;
  onStartAnother: () => void;
};

/** Tells someone who reopens a form that saving it corrects their last try, and offers a separate one. */
export function UnansweredNotice({
  name,
  onStartAnother,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const [nameAtOpening, setNameAtOpening] = useState(name);
  if (nameAtOpening === undefined || name === undefined) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      message={t('unanswered.message', { name: nameAtOpening })}
      action={{
        label: t('unanswered.startAnother'),
        onPress: () => {
          setNameAtOpening(undefined);
          onStartAnother();
        },
      }}
    />
  );
}
