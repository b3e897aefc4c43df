import {useStore} from 'zustand';
import type {SessionState} from '../store/sessionStore';
import {useAppServices} from './useServices';

export function useSession<Selected>(
  select: (state: SessionState) => Selected,
): Selected {
  return useStore(useAppServices().auth.store, select);
}
