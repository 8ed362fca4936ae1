import {Screen} from '../../components';

export const TargetsScreen = () => <Screen title="Targets" />;
