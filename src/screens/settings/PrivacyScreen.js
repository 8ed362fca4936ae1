import {Screen} from '../../components';

export const PrivacyScreen = () => <Screen title="Privacy" />;
