import { nicknameKey } from '../../contract/fields';
import { members } from '../database/tables';

const { id, nickname, email, moderator, suspended, respect } = members;

/** Selects the contract's `Member`. */
export const memberFields = { id, nickname, email, moderator, suspended, respect };

export const named = (name: string): { nickname: string; nicknameKey: string } => ({
  nickname: name,
  nicknameKey: nicknameKey(name),
});
