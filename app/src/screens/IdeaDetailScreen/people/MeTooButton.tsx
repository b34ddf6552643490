import { maySupport, type Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetSupportMutation } from '../../../api/support';
import { Chip } from '../../../components/Chip';
import { Pill } from '../../../components/Pill';
import { errorMessage } from '../../../helpers/errorMessage';
import { showToast } from '../../../helpers/toast';
import { useMe } from '../../../hooks/useMe';
import { useOnline } from '../../../hooks/useOnline';

type Props = {
  idea: Pick<
    Idea,
    | 'id'
    | 'step'
    | 'authorId'
    | 'collaboratorIds'
    | 'supportCount'
    | 'supportedByMe'
  >;
};

/** One tap for a colleague. The idea's own people see only the count. */
export function MeTooButton({ idea }: Props): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const [setSupport, { isLoading, originalArgs }] = useSetSupportMutation();
  // A list reuses its cards, so the request may be another idea's.
  const sending = isLoading && originalArgs?.ideaId === idea.id;
  const mine = sending ? originalArgs.mine : idea.supportedByMe;
  const count = idea.supportCount - Number(idea.supportedByMe) + Number(mine);
  const label =
    count > 0 ? t('support.withCount', { count }) : t('support.meToo');

  async function toggle() {
    if (sending) return;
    const { error } = await setSupport({ ideaId: idea.id, mine: !mine });
    if (error) showToast(errorMessage(error), 'error');
  }

  if (!maySupport(me.id, idea))
    return count > 0 ? <Pill icon="thumbs-up" label={label} /> : null;
  return (
    <Chip
      icon="thumbs-up"
      label={label}
      selected={mine}
      disabled={!online}
      onPress={toggle}
    />
  );
}
