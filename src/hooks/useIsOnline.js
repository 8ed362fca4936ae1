import {useSelector} from 'react-redux';
import {selectIsOnline} from '../redux/networkSlice';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
