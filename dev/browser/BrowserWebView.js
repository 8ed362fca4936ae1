import {useEffect, useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';

const VIEWPORT_PATTERN = /name="viewport" content="width=(\d+)(?:, initial-scale=([\d.]+))?/;

/** An iframe ignores the viewport tag, so its width and initial scale are applied here. */
function getFrameStyle(html, {width, height}) {
  const [, viewportWidth = width, initialScale] = html.match(VIEWPORT_PATTERN) ?? [];
  const scale = Number(initialScale ?? width / viewportWidth);
  return {
    position: 'absolute',
    width: width / scale,
    height: height / scale,
    border: 0,
    transform: `scale(${scale})`,
    transformOrigin: 'top left',
  };
}

function HtmlFrame({html, onLoadEnd, style}) {
  const [size, setSize] = useState(null);

  return (
    <View style={[styles.frame, style]} onLayout={event => setSize(event.nativeEvent.layout)}>
      {size?.width > 0 && (
        <iframe
          title="Web view"
          sandbox="allow-same-origin"
          srcDoc={html}
          onLoad={onLoadEnd}
          style={getFrameStyle(html, size)}
        />
      )}
    </View>
  );
}

/** Hiring sites refuse to load in an iframe, so the preview links to the page instead. */
function PageLink({uri, onLoadEnd, style}) {
  useEffect(() => {
    onLoadEnd?.();
  }, [onLoadEnd]);

  return (
    <View style={[styles.notice, style]}>
      <Text style={styles.text}>On a phone, this page opens here:</Text>
      <Text
        role="link"
        href={uri}
        hrefAttrs={{target: '_blank'}}
        style={[styles.text, styles.link]}>
        {uri}
      </Text>
    </View>
  );
}

export function BrowserWebView({source, ...props}) {
  return source.html ? (
    <HtmlFrame html={source.html} {...props} />
  ) : (
    <PageLink uri={source.uri} {...props} />
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  notice: {flex: 1, justifyContent: 'center', gap: 8, padding: 24, backgroundColor: '#FFFFFF'},
  text: {fontFamily: 'Nunito-Regular', fontSize: 15, textAlign: 'center', color: '#566270'},
  link: {minHeight: 44, color: '#006EC2'},
});
