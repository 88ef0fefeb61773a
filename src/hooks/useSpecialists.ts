import { useEffect, useState } from 'react';
import { findSpecialists } from '../store/lookups';
import { quietly } from '../utils/promises';
import { useAppDispatch } from './store';

export const useSpecialists = (storeName: string) => {
  const dispatch = useAppDispatch();
  const [names, setNames] = useState<string[]>([]);
  useEffect(() => {
    quietly(dispatch(findSpecialists(storeName)).then(setNames));
  }, [dispatch, storeName]);
  return names;
};
