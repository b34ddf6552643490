import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Point, Tool } from '../../../helpers/media/marks';
import { prepareMedia } from '../../../helpers/device/media/prepare';
import { colors, inks } from '../../../theme';
import { Button } from '../../Button';
import { ConfirmSheet } from '../../ConfirmSheet';
import { ErrorNotice } from '../../ErrorNotice';
import { Text } from '../../Text';
import { BottomBar, Fitted, TopBar } from '../Stage';
import { withPatches } from './blurMarks';
import { MarkedPhoto } from './MarkedPhoto';
import { MarkupTools } from './MarkupTools';
import type { Shot } from './shot';
import { useBurner } from './useBurner';

type Props = {
  shot: Shot;
  aspectRatio: number;
  /** Is given what the system's Back should do. */
  back: Ref<() => void>;
  onDone: (shot: Shot) => void;
  onClose: () => void;
};

export function Markup({
  shot,
  aspectRatio,
  back,
  onDone,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { burn, workspace } = useBurner();
  const [marks, setMarks] = useState(shot.marks);
  const [tool, setTool] = useState<Tool>('arrow');
  const [color, setColor] = useState<string>(inks.magenta);
  const [isSaving, setSaving] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const { uri } = shot.media;

  function leave() {
    const isChanged =
      marks.length !== shot.marks.length ||
      marks.some((mark, index) => mark !== shot.marks[index]);
    if (isChanged) setLeaving(true);
    else onClose();
  }
  useImperativeHandle(back, () => leave);

  const begin = (point: Point) =>
    setMarks((all) => [...all, { tool, color, points: [point] }]);
  const extend = (point: Point) =>
    setMarks((all) =>
      all.map((mark, index) =>
        index === all.length - 1
          ? { ...mark, points: [...mark.points, point] }
          : mark,
      ),
    );

  // If this fails, a plain cover stays, and saving tries again.
  async function showBlur() {
    const drawn = marks.at(-1);
    if (drawn?.tool !== 'blur') return;
    const made = await withPatches(uri, [drawn]).catch(() => null);
    const patched = made?.marks[0] ?? drawn;
    setMarks((all) => all.map((mark) => (mark === drawn ? patched : mark)));
  }

  async function finish() {
    if (marks.length === 0)
      return onDone({ ...shot, marks, marked: undefined });
    setSaving(true);
    const prepared = await withPatches(uri, marks)
      .then(burn)
      .then((burned) =>
        prepareMedia({ kind: 'photo', uri: burned, mimeType: 'image/jpeg' }),
      )
      .catch(() => null);
    setSaving(false);
    if (prepared && 'media' in prepared) {
      onDone({
        ...shot,
        marks,
        marked: { ...prepared.media, name: shot.media.name },
      });
    } else {
      setFailed(true);
    }
  }

  return (
    <>
      {workspace}
      <TopBar onClose={leave} title={t('media.review.markUp')}>
        <Button label={t('common.done')} busy={isSaving} onPress={finish} />
      </TopBar>
      <Fitted aspectRatio={aspectRatio}>
        {(size) => (
          <MarkedPhoto
            {...{ uri, size, marks }}
            isFixed={isSaving}
            onStart={begin}
            onMove={extend}
            onEnd={showBlur}
          />
        )}
      </Fitted>
      <BottomBar>
        <ErrorNotice error={hasFailed && t('media.markup.failed')} />
        <Text variant="meta" color={colors.onDark} centered>
          {t(tool === 'blur' ? 'media.markup.blurHint' : 'media.markup.hint')}
        </Text>
        <MarkupTools
          {...{ tool, color }}
          canUndo={!isSaving && marks.length > 0}
          onTool={setTool}
          onColor={setColor}
          onUndo={() => setMarks(marks.slice(0, -1))}
        />
      </BottomBar>
      <ConfirmSheet
        danger
        visible={isLeaving}
        title={t('media.markup.discardTitle')}
        message={t('media.markup.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={onClose}
        onClose={() => setLeaving(false)}
      />
    </>
  );
}
