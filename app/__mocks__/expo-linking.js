// The real one needs the manifest of a built app.
module.exports = {
  createURL: () => 'frontline://',
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
  openSettings: jest.fn(async () => {}),
};
