import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/Screen';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { releaseFile } from '../../../../helpers/device/media/files';
import {
  pickTableFile,
  tableFileOf,
  type TableFile,
} from '../../../../helpers/device/tableFile';
import { useSubmit } from '../../../../hooks/useSubmit';
import { SubmitFooter } from '../../SubmitFooter';

type Props = {
  pasted: string;
  onPaste: (text: string) => void;
  /** Rejects with the server's refusal. */
  onFile: (file: TableFile) => Promise<void>;
};

export function SourceStep({ pasted, onPaste, onFile }: Props): ReactElement {
  const { t } = useTranslation();
  const hasRows = pasted.trim() !== '';
  const [read, request] = useSubmit(async () => {
    const file = await (hasRows ? tableFileOf(pasted) : pickTableFile());
    if (!file) return;
    await onFile(file).catch((error: unknown) => {
      releaseFile(file.uri);
      throw error;
    });
  });

  return (
    <Screen
      footer={
        <SubmitFooter
          label={t(hasRows ? 'roster.readPasted' : 'roster.choose')}
          request={request}
          onPress={() => void read()}
        />
      }
    >
      <Text>{t('roster.intro')}</Text>
      <TextField
        label={t('roster.paste')}
        hint={t('roster.pasteHint')}
        value={pasted}
        onChangeText={onPaste}
        multiline
        minLines={5}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}
