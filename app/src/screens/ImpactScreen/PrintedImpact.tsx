import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { useSubmit } from '../../hooks/useSubmit';
import { printStory, StoryPreview } from '../StoryScreen/paper';
import { impactPage, type ImpactReport } from './impactPage';

type Props = { report: ImpactReport; onClose: () => void };

export function PrintedImpact({ report, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const page = impactPage(report);
  const [print, { isLoading, error }] = useSubmit(() => printStory(page));
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error !== undefined && t('story.failed')} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('impact.closePage')}
              onPress={onClose}
            />
            <Button
              icon="printer"
              label={t('impact.print')}
              busy={isLoading}
              onPress={() => print()}
            />
          </ButtonRow>
        </>
      }
    >
      <StoryPreview
        story={page}
        title={t('impact.pageTitle', { organization: report.organization })}
      />
    </Screen>
  );
}
