import {Screen} from '../../components';

export const StoreScreen = () => <Screen title="Store" />;
