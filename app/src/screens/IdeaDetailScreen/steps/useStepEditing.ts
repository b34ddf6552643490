import type { CycleStep, Idea } from '@frontline/core';
import { useState } from 'react';
import { isLocked } from '../editing/edits';
import { FIELDS_OF_STEP } from '../editing/formValues';
import type { IdeaEditor } from '../editing/useIdeaEditor';

export type StepEditing = {
  canEdit: boolean;
  /** Edit was pressed since the last save, or the step has unsaved text. */
  isEditing: boolean;
  canStart: boolean;
  hasUnsaved: boolean;
  start: () => void;
  /** Closes the form and drops its edits. */
  stop: () => void;
};

export function useStepEditing(
  idea: Idea,
  step: CycleStep,
  editor: IdeaEditor,
): StepEditing {
  const [openedAt, setOpenedAt] = useState<number | null>(null);
  const fields = FIELDS_OF_STEP[step];
  const canEdit = fields.some((name) => !isLocked(idea, name));
  const hasUnsaved = fields.some((name) => editor.unsaved.includes(name));
  // Without this, a form with kept text would close under the cursor once it matched the server's.
  if (hasUnsaved && openedAt !== editor.saveCount)
    setOpenedAt(editor.saveCount);
  return {
    canEdit,
    hasUnsaved,
    canStart: canEdit && openedAt !== editor.saveCount,
    isEditing: canEdit && openedAt === editor.saveCount,
    start: () => setOpenedAt(editor.saveCount),
    stop: () => {
      editor.discard(fields);
      setOpenedAt(null);
    },
  };
}
