import {Screen} from '../../components';

export const PostingWebViewScreen = () => <Screen title="PostingWebView" />;
