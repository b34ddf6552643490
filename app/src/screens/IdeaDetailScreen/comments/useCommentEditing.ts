import { useSavedFields } from '../../../hooks/useSavedFields';

type CommentEditing = {
  /** The text that the author saw when they pressed Edit. Undefined while they are not editing. */
  original: string | undefined;
  start: (text: string) => void;
  stop: () => void;
};

/** Kept on the device, so that an edit stays open when its comment is sent or the app restarts. */
export function useCommentEditing(id: string): CommentEditing {
  const [seen, save] = useSavedFields(`commentSeen:${id}`);
  return {
    original: seen?.text,
    start: (text) => save({ text }),
    stop: () => save(undefined),
  };
}
