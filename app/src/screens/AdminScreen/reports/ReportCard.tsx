import { commentRemovalBodySchema, type ReportedItem } from '@frontline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useDismissReportsMutation,
  useRemoveReportedFileMutation,
} from '../../../api/reports';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { Gallery } from '../../../components/media/Gallery';
import { RequestSheet } from '../../../components/RequestSheet';
import { Text } from '../../../components/Text';
import type { RootNavigation } from '../../../constants/routes';
import { formatRelativeTime } from '../../../helpers/format';
import { showToast } from '../../../helpers/toast';
import { useOfflineReason } from '../../../hooks/useOfflineReason';
import { CommentFrame } from '../../IdeaDetailScreen/comments/CommentFrame';
import { CommentText } from '../../IdeaDetailScreen/comments/CommentText';
import { RemovalSheet } from '../../IdeaDetailScreen/comments/RemovalSheet';

type Props = { item: ReportedItem };

/** A reported comment or file as colleagues see it, with the way to its idea. */
export function ReportCard({ item }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const offlineReason = useOfflineReason();
  const [dismiss, dismissing] = useDismissReportsMutation();
  const [removeFile] = useRemoveReportedFileMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const { id, ideaId, comment, media, reports } = item;
  const isInThread = comment !== null || media?.parent?.type === 'comment';
  const unlisted = item.reportCount - reports.length;
  const close = () => setIsRemoving(false);

  async function keep() {
    if (!(await dismiss(id)).error) showToast(t('reports.dismissed'));
  }

  return (
    <Card testID="report">
      <ListRow
        icon="flag"
        tone="danger"
        title={item.ideaTitle}
        subtitle={formatRelativeTime(item.firstReportedAt)}
        onPress={() =>
          navigation.navigate('IdeaDetail', {
            id: ideaId,
            focus: isInThread ? 'comments' : undefined,
          })
        }
      />
      {comment && (
        <CommentFrame
          author={comment.author}
          when={formatRelativeTime(comment.createdAt)}
        >
          <CommentText text={comment.text} mentions={comment.mentions} />
          <Gallery media={comment.media} />
        </CommentFrame>
      )}
      {media && (
        <CommentFrame
          author={media.uploader}
          when={formatRelativeTime(media.createdAt)}
        >
          <Gallery media={[media]} />
        </CommentFrame>
      )}
      <View>
        {reports.map(({ reporter: { id, displayName: name }, reason }) => (
          <Text key={id} variant="meta">
            {reason
              ? t('reports.byBecause', { name, reason })
              : t('reports.by', { name })}
          </Text>
        ))}
        {unlisted > 0 && (
          <Text variant="meta">{t('reports.others', { count: unlisted })}</Text>
        )}
      </View>
      <ErrorNotice error={dismissing.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('reports.dismiss')}
          busy={dismissing.isLoading}
          disabled={Boolean(offlineReason)}
          onPress={keep}
        />
        <Button
          variant="danger"
          label={t('common.remove')}
          disabled={Boolean(offlineReason)}
          onPress={() => setIsRemoving(true)}
        />
      </ButtonRow>
      {isRemoving && comment && (
        <RemovalSheet comment={comment} onClose={close} />
      )}
      {isRemoving && media && (
        <RequestSheet
          danger
          title={t('reports.removeFile')}
          confirmLabel={t('common.remove')}
          disabledReason={offlineReason}
          field={{
            label: t('comments.reason'),
            hint: t('reports.removeFileHint'),
            initial: '',
            rule: commentRemovalBodySchema.shape.reason,
            multiline: true,
          }}
          onSubmit={(reason) => removeFile({ id, ideaId, reason }).unwrap()}
          onClose={close}
        />
      )}
    </Card>
  );
}
