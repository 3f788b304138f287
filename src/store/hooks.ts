import { useDispatch, useSelector } from 'react-redux';

import type { AppDependencies } from './dependencies';
import type { AppDispatch, RootState } from './storeTypes';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** For a screen that calls a device adapter directly. */
export function useDependencies(): AppDependencies {
  return useAppDispatch()((_dispatch, _getState, services) => services.dependencies);
}
