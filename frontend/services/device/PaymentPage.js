import { useRef } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

// The library's own handling asks canOpenURL first, which says no for any app not named at build time.
const EVERY_ORIGIN = ['*'];
const PAGE = /^(https?|about|blob|data):/i;
const NO_APP = /^(file|content|javascript|intent):/i;
// Android's `intent://pay#Intent;scheme=bank;end` means `bank://pay`, and Linking knows only the latter.
const INTENT = /^intent:(.*)#Intent;(?:.*;)?scheme=([a-z][a-z\d+.-]*);.*$/i;

/** The provider's page. Links to bank apps leave it; nothing that it shows is taken as an outcome. */
export default function PaymentPage({ url, label, style, onFailure, onEnded, onMissingApp }) {
  const view = useRef(null);

  function shouldLoad(request) {
    if (PAGE.test(request.url)) return true;
    const link = request.url.replace(INTENT, '$2:$1');
    if (!NO_APP.test(link)) Linking.openURL(link).catch(onMissingApp);
    return false;
  }

  // Android waits 250 ms for `shouldLoad` and then loads a bank app's link itself, which puts an error page over ours.
  function takeError(event) {
    const { url: failedUrl, canGoBack } = event.nativeEvent;
    if (!failedUrl || PAGE.test(failedUrl)) return onFailure();
    event.preventDefault();
    if (canGoBack) view.current.goBack();
  }

  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      aria-label={label}
      containerStyle={style}
      originWhitelist={EVERY_ORIGIN}
      // 3-D Secure opens pop-ups, which must stay in this view.
      setSupportMultipleWindows={false}
      startInLoadingState
      onShouldStartLoadWithRequest={shouldLoad}
      onError={takeError}
      // The system may end the page's process while a bank app is in front.
      onRenderProcessGone={onEnded}
      onContentProcessDidTerminate={onEnded}
    />
  );
}
