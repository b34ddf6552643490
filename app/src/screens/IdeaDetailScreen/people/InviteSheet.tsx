import type { Idea, Person } from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddCollaboratorMutation } from '../../../api/collaborators';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Sheet } from '../../../components/Sheet';
import { showToast } from '../../../helpers/toast';
import { ColleagueSearch } from './ColleagueSearch';
import { SplitPreview } from './SplitPreview';

type Props = {
  idea: Idea;
  /** Someone who asked to join, and so needs no searching for. */
  applicant?: Person;
  onClose: () => void;
};

/** Choose a colleague, see what that does to the points, then add them. */
export function InviteSheet({ idea, applicant, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(applicant);
  const [add, { isLoading, error, reset }] = useAddCollaboratorMutation();

  if (!chosen) {
    return (
      <Sheet visible title={t('people.inviteTitle')} onClose={onClose}>
        <ColleagueSearch except={idea.people} onChoose={setChosen} />
      </Sheet>
    );
  }

  const name = chosen.displayName;
  const confirm = async () => {
    const result = await add({ ideaId: idea.id, userId: chosen.id });
    if (result.error) return;
    onClose();
    showToast(t('people.added', { name }));
  };
  const chooseAgain = () => {
    reset();
    setChosen(undefined);
  };

  return (
    <Sheet
      visible
      title={t('people.splitTitle', { name })}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t(applicant ? 'common.cancel' : 'common.back')}
              onPress={applicant ? onClose : chooseAgain}
            />
            <Button
              label={t('people.add')}
              busy={isLoading}
              onPress={confirm}
            />
          </ButtonRow>
        </>
      }
    >
      <SplitPreview idea={idea} newcomer={chosen} />
    </Sheet>
  );
}
