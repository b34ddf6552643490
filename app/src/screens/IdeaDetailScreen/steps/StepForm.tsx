import type { CycleStep, Idea } from '@frontline/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLocked } from '../editing/edits';
import { styles } from '../styles';
import {
  IdeaTextField,
  TeamField,
  TrialFields,
  type EditorProps,
} from './fields';
import { PlacesField } from './PlacesField';
import { ResultFields } from './ResultFields';
import { ReviewFields } from './ReviewFields';

type Props = EditorProps & { idea: Idea; step: CycleStep };

export function StepForm({ idea, step, editor }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.form}>
      {step === 'relate' && (
        <>
          <IdeaTextField editor={editor} name="title" multiline={false} />
          <IdeaTextField editor={editor} name="relateText" />
          <IdeaTextField
            editor={editor}
            name="proposal"
            optional
            minLines={2}
          />
          {!isLocked(idea, 'teamId') && <TeamField editor={editor} />}
        </>
      )}
      {step === 'experiment' && <TrialFields editor={editor} />}
      {step === 'verify' && <ResultFields idea={idea} editor={editor} />}
      {step === 'expand' && (
        <>
          <PlacesField editor={editor} />
          <IdeaTextField
            editor={editor}
            name="expandText"
            placeholder={t('idea.example', {
              example: t('idea.guide.expand.example'),
            })}
            optional
            minLines={2}
          />
        </>
      )}
      {step === 'review' && <ReviewFields idea={idea} editor={editor} />}
    </View>
  );
}
