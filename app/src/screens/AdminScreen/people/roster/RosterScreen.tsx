import type { Roster } from '@frontline/core';
import { useEffect, useState, type ReactElement } from 'react';
import { previewRoster, type RosterSource } from '../../../../api/roster';
import { releaseFile } from '../../../../helpers/device/media/files';
import { useAppDispatch } from '../../../../hooks/useStore';
import { ColumnsStep } from './ColumnsStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';

type Reading = { source: RosterSource; roster: Roster };

/** From a file to its columns, to what each row will do, to what it did. */
export function RosterScreen(): ReactElement {
  const dispatch = useAppDispatch();
  // Not kept on the device: an HR sheet has more in it than this app should hold.
  const [pasted, setPasted] = useState('');
  const [reading, setReading] = useState<Reading>();
  const [isReviewing, setReviewing] = useState(false);
  const [loaded, setLoaded] = useState<Roster>();
  const uri = reading?.source.file.uri;
  useEffect(() => (uri ? () => releaseFile(uri) : undefined), [uri]);

  async function read(source: RosterSource) {
    setReading({ source, roster: await dispatch(previewRoster(source)) });
  }

  if (loaded) return <ResultStep roster={loaded} />;
  if (!reading)
    return (
      <SourceStep
        pasted={pasted}
        onPaste={setPasted}
        onFile={(file) => read({ file, mapping: {} })}
      />
    );
  if (isReviewing)
    return (
      <ReviewStep
        {...reading}
        onBack={() => setReviewing(false)}
        onLoaded={setLoaded}
      />
    );
  return (
    <ColumnsStep
      roster={reading.roster}
      onMap={(mapping) => read({ ...reading.source, mapping })}
      onBack={() => setReading(undefined)}
      onNext={() => setReviewing(true)}
    />
  );
}
