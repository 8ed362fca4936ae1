import {Screen} from '../../components';

export const DraftReviewScreen = () => <Screen title="DraftReview" />;
