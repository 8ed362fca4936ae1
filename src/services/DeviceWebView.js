import {useState} from 'react';
import {WebView} from 'react-native-webview';

const DOCUMENT_PROPS = {
  // The library loads inline HTML only with this origin list.
  originWhitelist: ['*'],
  javaScriptEnabled: false,
  dataDetectorTypes: 'none',
  setBuiltInZoomControls: true,
  setDisplayZoomControls: false,
  // Android would otherwise apply the system text size and change the line breaks.
  textZoom: 100,
};

const WEB_PAGE_PROPS = {
  // Sign-out cannot clear a site's cookies, so none are kept.
  incognito: true,
  allowsBackForwardNavigationGestures: true,
};

export function DeviceWebView({source, onLoadEnd, onError, style}) {
  // The system can end the content process in the background, which leaves the view blank.
  const [restartCount, setRestartCount] = useState(0);
  const restartView = () => setRestartCount(restartCount + 1);

  return (
    <WebView
      key={restartCount}
      {...(source.html ? DOCUMENT_PROPS : WEB_PAGE_PROPS)}
      source={source}
      onLoadEnd={onLoadEnd}
      onError={onError}
      onContentProcessDidTerminate={restartView}
      onRenderProcessGone={restartView}
      style={style}
    />
  );
}
