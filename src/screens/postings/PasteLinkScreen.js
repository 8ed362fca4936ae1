import {Screen} from '../../components';

export const PasteLinkScreen = () => <Screen title="PasteLink" />;
