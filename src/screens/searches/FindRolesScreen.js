import {Screen} from '../../components';

export const FindRolesScreen = () => <Screen title="FindRoles" />;
