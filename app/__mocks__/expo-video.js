const { EventEmitter } = require('expo');
const { useMemo } = require('react');
const { View } = require('react-native');

class Player extends EventEmitter {
  status = 'readyToPlay';
  currentTime = 0;
  duration = 0;
  play() {
    this.emit('playingChange', { isPlaying: true });
  }
  pause() {
    this.emit('playingChange', { isPlaying: false });
  }
}

module.exports = {
  VideoView: View,
  useVideoPlayer: (uri) =>
    useMemo(() => Object.assign(new Player(), { uri }), [uri]),
};
