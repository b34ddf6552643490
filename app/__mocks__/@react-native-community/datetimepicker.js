const { createElement } = require('react');
const { View } = require('react-native');

module.exports = {
  __esModule: true,
  default: (props) => createElement(View, { testID: 'date-picker', ...props }),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
};
