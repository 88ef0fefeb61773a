import { useDispatch, useSelector, useStore } from 'react-redux';
import type { State, Store } from '../store';
import { selectToday } from '../store/selectors';

export const useAppStore = useStore.withTypes<Store>();
export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppSelector = useSelector.withTypes<State>();

export const useToday = () => useAppSelector(selectToday);
