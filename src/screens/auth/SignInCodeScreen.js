import {Screen} from '../../components';

export const SignInCodeScreen = () => <Screen title="SignInCode" />;
