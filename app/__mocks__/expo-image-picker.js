module.exports = {
  VideoExportPreset: { H264_1280x720: 6 },
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
};
