import {Screen} from '../../components';

export const DocumentPreviewScreen = () => <Screen title="DocumentPreview" />;
