import {Screen} from '../../components';

export const UploadResumeScreen = () => <Screen title="UploadResume" />;
