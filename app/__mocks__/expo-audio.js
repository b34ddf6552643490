const { useState } = require('react');

const recorder = {
  uri: null,
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: () => ({ durationMillis: 2000 }),
  stop: jest.fn(),
};

function useAudioPlayer() {
  const [playing, setPlaying] = useState(false);
  return {
    status: { playing, currentTime: 0, didJustFinish: false, error: null },
    replace: () => undefined,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
  };
}

module.exports = {
  recorder,
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: async () => undefined,
  useAudioRecorder: () => recorder,
  useAudioPlayer,
  useAudioPlayerStatus: (player) => player.status,
};
