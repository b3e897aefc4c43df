import {createStore, type StoreApi} from 'zustand/vanilla';
import type {AuthSession} from '../api/generated';

export interface SelectedBusiness {
  id: string;
  name: string;
}

export interface Session extends AuthSession {
  business: SelectedBusiness | null;
}

/** Explains why the user is on Sign-in or Business Picker without having asked. */
export type SessionNotice =
  | {type: 'session_expired'}
  | {type: 'removed'; businessId: string; businessName: string};

export interface SessionState {
  session: Session | null;
  notice: SessionNotice | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(session: Session | null): SessionStore {
  return createStore<SessionState>(() => ({session, notice: null}));
}
