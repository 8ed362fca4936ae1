import {fireEvent, render, screen} from '@testing-library/react-native';

import {DeviceWebView} from './DeviceWebView';

jest.mock('react-native-webview', () => ({WebView: require('react-native').View}));

test('shows a document with zoom and without scripts', () => {
  render(<DeviceWebView source={{html: '<p>Resume</p>'}} />);

  expect(screen.root.props).toMatchObject({javaScriptEnabled: false, setBuiltInZoomControls: true});
});

test("keeps no cookies from a posting's site", () => {
  render(<DeviceWebView source={{uri: 'https://careers.example/1'}} />);

  expect(screen.root.props.incognito).toBe(true);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'replaces the view after %s',
  eventName => {
    render(<DeviceWebView source={{html: '<p>Resume</p>'}} />);
    const firstView = screen.root;

    fireEvent(firstView, eventName);

    expect(screen.root === firstView).toBe(false);
  },
);
