import {Screen} from '../../components';

export const FactReviewScreen = () => <Screen title="FactReview" />;
