import {Screen} from '../../components';

export const DeleteAccountScreen = () => <Screen title="DeleteAccount" />;
