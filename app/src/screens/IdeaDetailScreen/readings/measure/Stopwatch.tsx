import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { useHoldUnlocked } from '../../../../components/useHoldUnlocked';
import { formatStopwatch } from '../../../../helpers/readings';
import { showToast } from '../../../../helpers/toast';
import { colors } from '../../../../theme';
import { Pad } from './Pad';

const TICK_MS = 70;

type Props = {
  /** In milliseconds, or 0 while it stands. The time of day, since no other clock outlives the app. */
  startedAt: number;
  onChange: (startedAt: number) => void;
  /** Saves a time, and restarts or stops the stopwatch in the same step. */
  onTimed: (seconds: number, startedAt: number) => void;
};

export function Stopwatch({
  startedAt,
  onChange,
  onTimed,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(() => Date.now());
  const isRunning = startedAt > 0;
  useHoldUnlocked(isRunning);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function stop(goesOn: boolean) {
    const stoppedAt = Date.now();
    const seconds = Math.round((stoppedAt - startedAt) / 10) / 100;
    if (seconds >= 0) return onTimed(seconds, goesOn ? stoppedAt : 0);
    showToast(t('readings.measure.clockChanged'), 'error');
    onChange(0);
  }

  return (
    <>
      <Pad
        figure={formatStopwatch(isRunning ? (now - startedAt) / 1000 : 0)}
        caption={t(`readings.measure.${isRunning ? 'stop' : 'start'}`)}
        isTicking
        color={isRunning ? colors.accent : undefined}
        onPress={() => (isRunning ? stop(false) : onChange(Date.now()))}
      />
      <ButtonRow>
        <Button
          variant="quiet"
          label={t('readings.measure.reset')}
          disabled={!isRunning}
          onPress={() => onChange(0)}
        />
        <Button
          variant="secondary"
          label={t('readings.measure.lap')}
          disabled={!isRunning}
          onPress={() => stop(true)}
        />
      </ButtonRow>
    </>
  );
}
