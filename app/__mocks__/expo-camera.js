const { createElement, useEffect, useImperativeHandle } = require('react');
const { View } = require('react-native');

const lens = {
  takePictureAsync: jest.fn(),
  recordAsync: jest.fn(),
  stopRecording: jest.fn(),
};

function CameraView({ ref, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => lens);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera gets ready once
  useEffect(() => void onCameraReady(), []);
  return createElement(View, { testID: 'camera', ...props });
}

module.exports = {
  lens,
  CameraView,
  Camera: {
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
};
