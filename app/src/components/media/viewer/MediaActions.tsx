import {
  captionBodySchema,
  TEXT_LIMITS,
  textSchema,
  type Media,
} from '@frontline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../../theme';
import { IconButton } from '../../IconButton';
import { RequestSheet } from '../../RequestSheet';

/** Both changes reject with the server's refusal. */
export type MediaEdits = {
  online: boolean;
  /** `seen` is the item as it was when the person began to write. */
  setCaption: (seen: Media, caption: string) => Promise<unknown>;
  /** The question of whose caption stays, while it is open. */
  twoVersions: ReactElement | null;
  remove: (item: Media, reason: string | undefined) => Promise<unknown>;
};

type Props = { item: Media; edits: MediaEdits };

/** The viewer's buttons for changing a caption and removing an item. */
export function MediaActions({ item, edits }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'caption' | 'remove'>();
  const [seen, setSeen] = useState(item);
  const needsReason = item.removable === 'with_reason';
  const shared = {
    disabledReason: !edits.online && t('common.needsConnection'),
    onClose: () => setOpen(undefined),
  };

  return (
    <>
      {item.removable === 'yes' && (
        <IconButton
          icon="type"
          label={t('media.viewer.editCaption')}
          color={colors.onDark}
          onPress={() => {
            setSeen(item);
            setOpen('caption');
          }}
        />
      )}
      {item.removable !== 'no' && (
        <IconButton
          icon="trash-2"
          label={t('common.remove')}
          color={colors.onDark}
          onPress={() => setOpen('remove')}
        />
      )}
      {open === 'caption' && (
        <RequestSheet
          {...shared}
          title={t('media.viewer.editCaption')}
          confirmLabel={t('common.save')}
          field={{
            label: t('media.caption'),
            initial: seen.caption ?? '',
            rule: captionBodySchema.shape.caption,
            autoFocus: true,
          }}
          onSubmit={(caption) => edits.setCaption(seen, caption)}
        >
          {edits.twoVersions}
        </RequestSheet>
      )}
      {open === 'remove' && (
        <RequestSheet
          {...shared}
          danger
          title={t(`media.viewer.removeTitle.${item.kind}`)}
          message={t('media.viewer.removeMessage')}
          confirmLabel={t('common.remove')}
          field={
            needsReason
              ? {
                  label: t('media.viewer.reason'),
                  hint: t('media.viewer.reasonHint'),
                  initial: '',
                  rule: textSchema('reason', 1, TEXT_LIMITS.reason),
                  autoFocus: true,
                }
              : undefined
          }
          onSubmit={(reason) => edits.remove(item, reason || undefined)}
        />
      )}
    </>
  );
}
