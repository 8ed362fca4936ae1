import {clipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => {
  let content = '';
  return {
    getString: async () => content,
    setString: text => {
      content = text;
    },
  };
});

test('reads back the text that it wrote', async () => {
  await clipboard.setText('Dear team');

  expect(await clipboard.getText()).toBe('Dear team');
});
