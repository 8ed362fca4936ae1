import {TextInput, View} from 'react-native';

/** Choose a date with `fireEvent.changeText(screen.getByLabelText(label), 'YYYY-MM-DD')`. */
function MockDatePicker({value, onChange, accessibilityLabel}) {
  return (
    <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
  );
}

function MockWebView(props) {
  return <View testID="web-view" {...props} />;
}

const mockAsync = value => jest.fn(async () => value);
const mockSubscribe = () => jest.fn(() => jest.fn());

/** Jest versions of every service except `api`. */
export function createMockServices() {
  return {
    appVersion: '1.0.0',
    secureStorage: {getToken: mockAsync(null), setToken: mockAsync(), clearToken: mockAsync()},
    documentPicker: {pickResume: mockAsync(null)},
    DatePicker: MockDatePicker,
    WebView: MockWebView,
    pdf: {renderPdf: jest.fn(async ({fileName}) => ({file: {name: fileName}, pageCount: 1}))},
    sharing: {shareFile: mockAsync(), shareBase64: mockAsync(), clearExportedFiles: mockAsync()},
    clipboard: {getText: mockAsync(''), setText: mockAsync()},
    reminders: {
      getPermission: mockAsync('granted'),
      requestPermission: mockAsync('granted'),
      openSettings: mockAsync(),
      listScheduled: mockAsync([]),
      schedule: mockAsync(),
      cancel: mockAsync(),
      cancelAll: mockAsync(),
      getInitialApplicationId: mockAsync(null),
      subscribeToOpen: mockSubscribe(),
    },
    billing: {
      listPacks: mockAsync([
        {id: 'credits_10', displayPrice: '$9.99'},
        {id: 'credits_25', displayPrice: '$19.99'},
      ]),
      buy: mockAsync({status: 'cancelled'}),
      restore: mockAsync([]),
      finish: mockAsync(),
      subscribeToPurchases: mockSubscribe(),
    },
    platformSignIn: {provider: 'apple', signIn: mockAsync(null)},
    crashReporting: {recordError: jest.fn()},
  };
}
