import {Screen} from '../../components';

export const FactsScreen = () => <Screen title="Facts" />;
